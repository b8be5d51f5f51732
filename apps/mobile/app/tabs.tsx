import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenGuard } from '@/components/ScreenGuard';
import { TabBar } from '@/components/TabBar';
import { HomeScreen } from './browse/HomeScreen';
import { MapScreen } from './browse/MapScreen';
import { FavoritesScreen } from './library/FavoritesScreen';
import { NoticesScreen } from './notices/NoticesScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const isTrue = (value: string): boolean => value === 'true';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenGuard>{children}</ScreenGuard>,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Map: {
      screen: MapScreen,
      linking: { path: 'map', parse: { coupons: isTrue, search: isTrue } },
    },
    Favorites: { screen: FavoritesScreen, linking: 'favorites' },
    Notices: { screen: NoticesScreen, linking: 'notices' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
  },
});
