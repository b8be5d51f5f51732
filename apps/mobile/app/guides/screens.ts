import { TransportScreen } from './TransportScreen';
import { TrialScreen } from './TrialScreen';

export const guidesScreens = {
  Transport: { screen: TransportScreen, linking: 'transport' },
  Trial: { screen: TrialScreen, linking: 'trial' },
};
