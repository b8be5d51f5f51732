import { RouteScreen } from './RouteScreen';

export const routeScreens = {
  Route: {
    screen: RouteScreen,
    linking: {
      path: 'directions',
      parse: { lat: Number, lng: Number, leg: Number, start: (value: string): boolean => value === 'true' },
    },
  },
};
