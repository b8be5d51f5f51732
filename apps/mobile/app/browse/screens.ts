import { SpotDetailScreen } from './SpotDetailScreen';

export const browseScreens = {
  SpotDetail: { screen: SpotDetailScreen, linking: 'spots/:id' },
};
