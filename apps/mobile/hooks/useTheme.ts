import { useColorScheme } from 'react-native';
import { type Colors, PALETTES, type Scheme } from '@/constants/theme';
import { useSettings } from '@/stores/settingsStore';

export function useScheme(): Scheme {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}
