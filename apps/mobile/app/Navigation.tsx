import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScreenGuard } from '@/components/ScreenGuard';
import { API_URL, APP_SCHEME } from '@/constants/config';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useColors, useScheme } from '@/hooks/useTheme';
import { openTappedNotice } from '@/stores/pushStore';
import { navigationRef } from '@/utils/navigation';
import { accountScreens } from './account/screens';
import { browseScreens } from './browse/screens';
import { guidesScreens } from './guides/screens';
import { libraryScreens } from './library/screens';
import { noticesScreens } from './notices/screens';
import { routeScreens } from './route/screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator({
  // A deep link opens over the tabs, so that Back leads somewhere.
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenGuard>{children}</ScreenGuard>,
  screens: {
    Tabs,
    ...browseScreens,
    ...routeScreens,
    ...libraryScreens,
    ...noticesScreens,
    ...guidesScreens,
    ...accountScreens,
  },
});

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This is how the library learns our screens.
  interface RootNavigator extends RootStack {}
}

const Container = createStaticNavigation(Stack);
const LINKING = { prefixes: [`${APP_SCHEME}://`, API_URL], config: { initialRouteName: 'Tabs' as const } };

export function Navigation(): ReactElement {
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { local } = useFormat();
  const name = useCity()?.name;
  const { accent: primary, page: background, card, text, border } = colors;
  return (
    <Container
      ref={navigationRef}
      linking={LINKING}
      onReady={openTappedNotice}
      theme={{ ...base, colors: { ...base.colors, primary, background, card, text, border } }}
      documentTitle={{ formatter: () => (name ? local(name.ja, name.en) : 'City Guide') }}
    />
  );
}
