import { TransportGuideScreen } from './TransportGuideScreen';
import { TransportScreen } from './TransportScreen';
import { TrialScreen } from './TrialScreen';

export const guidesScreens = {
  Transport: { screen: TransportScreen, linking: 'transport' },
  TransportGuide: { screen: TransportGuideScreen, linking: 'transport/:id' },
  Trial: { screen: TrialScreen, linking: 'trial' },
};
