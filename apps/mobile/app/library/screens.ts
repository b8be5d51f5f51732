import { MySpotEditScreen } from './MySpotEditScreen';

export const libraryScreens = {
  MySpotEdit: { screen: MySpotEditScreen, linking: { path: 'my-spot', parse: { lat: Number, lng: Number } } },
};
