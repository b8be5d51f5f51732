import type { WheelEvent } from 'react';
import { defaultDarkTheme, defaultLightTheme, type RaThemeOptions } from 'react-admin';

/** The app's orange for pins, and its shades that are readable as text on each ground. */
export const ACCENT = { pin: '#E8590C', onLight: '#C4470A', onDark: '#FF8A4C' };

/** MUI's own shades fall short of 4.5:1 on these grounds. */
const ERROR = { light: '#B3261E', dark: '#FFB4AB' };
const INFO = { light: '#01579B', dark: '#81D4FA' };

const fontFamily = 'system-ui, "Hiragino Sans", "Yu Gothic UI", Meiryo, "Noto Sans CJK JP", sans-serif';

/** A browser turns the number in a focused field when the wheel is used to scroll past it. */
function leaveNumberAlone({ target }: WheelEvent): void {
  if (target instanceof HTMLInputElement && target.type === 'number') target.blur();
}

function withAccent(
  base: RaThemeOptions,
  main: string,
  background: { default: string; paper: string },
): RaThemeOptions {
  const mode = base.palette?.mode ?? 'light';
  const outlined = {
    defaultProps: { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true },
  } as const;
  return {
    ...base,
    palette: {
      mode,
      primary: { main },
      secondary: { main },
      error: { main: ERROR[mode] },
      info: { main: INFO[mode] },
      background,
    },
    shape: { borderRadius: 8 },
    typography: { ...base.typography, fontFamily, button: { textTransform: 'none', fontWeight: 600 } },
    components: {
      ...base.components,
      MuiTextField: { defaultProps: { ...outlined.defaultProps, onWheel: leaveNumberAlone } },
      MuiFormControl: outlined,
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
      RaSimpleFormIterator: {
        styleOverrides: { root: { '& .RaSimpleFormIterator-action': { visibility: 'visible' } } },
      },
      // react-admin labels a row's checkbox on its wrapper, where screen readers do not look.
      MuiCheckbox: {
        defaultProps: {
          slotProps: {
            root: { 'aria-label': undefined },
            input: ({ 'aria-label': label }: { 'aria-label'?: string }) =>
              label ? { 'aria-label': label } : {},
          },
        },
      },
      // Above a form's footer, so that a message does not cover its buttons.
      MuiSnackbar: { styleOverrides: { root: { marginBottom: 56 } } },
      MuiCard: { defaultProps: { variant: 'outlined' } },
      MuiAppBar: { defaultProps: { elevation: 0 } },
      RaMenuItemLink: {
        styleOverrides: { root: { '&.RaMenuItemLink-active': { color: main, fontWeight: 600 } } },
      },
    },
  };
}

export const lightTheme = withAccent(defaultLightTheme, ACCENT.onLight, {
  default: '#FAFAFA',
  paper: '#FFFFFF',
});
export const darkTheme = withAccent(defaultDarkTheme, ACCENT.onDark, {
  default: '#121212',
  paper: '#1E1E1E',
});
