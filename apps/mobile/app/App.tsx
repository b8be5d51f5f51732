import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { DialogHost } from '@/components/DialogHost';
import { GroupPickerHost } from '@/components/library/GroupPickerHost';
import { PhoneFrame } from '@/components/PhoneFrame';
import { ToastHost } from '@/components/ToastHost';
import { FONTS } from '@/constants/theme';
import { useScheme } from '@/hooks/useTheme';
import { reportError } from '@/utils/reportError';
import { Navigation } from './Navigation';
import { prepare, startServices } from './startup';

void SplashScreen.preventAutoHideAsync();

/** Without its fonts the app still works, in the system's. */
const loadFonts = (): Promise<void> =>
  loadAsync({
    [FONTS.regular]: NotoSansJP_400Regular,
    [FONTS.bold]: NotoSansJP_700Bold,
    ...Ionicons.font,
  }).catch(reportError);

export function App(): ReactElement | null {
  const [prepared, setPrepared] = useState(false);
  const [fontsLoaded, setFontsLoaded] = useState(false);
  const barStyle = useScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void prepare().then(() => setPrepared(true));
    void loadFonts().then(() => setFontsLoaded(true));
  }, []);
  useEffect(() => (prepared ? startServices() : undefined), [prepared]);

  if (!prepared || !fontsLoaded) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={barStyle} />
          <SystemBars style={{ navigationBar: barStyle }} />
          <PhoneFrame>
            <Navigation />
            <GroupPickerHost />
            <DialogHost />
            <ToastHost />
          </PhoneFrame>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
