import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';
import { usePreference } from './ServicesProvider';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  textScale: number;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preferredTheme = usePreference('theme');
  const textScale = usePreference('textScale');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preferredTheme === 'system' ? systemScheme : preferredTheme;
  const theme = useMemo(() => ({ scheme, colors: PALETTES[scheme], textScale }), [scheme, textScale]);

  // Native pickers, the share sheet and scroll indicators take their colours from this setting.
  useEffect(() => {
    Appearance.setColorScheme(preferredTheme === 'system' ? 'unspecified' : preferredTheme);
  }, [preferredTheme]);

  // The native window shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
