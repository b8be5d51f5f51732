import { SpotDetailScreen } from './SpotDetailScreen';

export const browseScreens = {
  SpotDetail: {
    screen: SpotDetailScreen,
    linking: 'spots/:id',
    // One spot leads to another, and Back returns to the first.
    getId: ({ params }: { params?: { id?: string } }): string | undefined => params?.id,
  },
};
