import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { AdhanBanner } from '@/components/adhan/AdhanBanner';
import { WidgetPublisher } from '@/components/widgets/WidgetPublisher';
import { AdhanProvider } from '@/providers/AdhanProvider';
import { DownloadProvider } from '@/providers/DownloadProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { PlayerProvider } from '@/providers/PlayerProvider';
import { useTheme } from '@/providers/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A deep link opens above the tabs, so Back stays inside the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { direction } = useLocale();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background, card: colors.surface } };
  }, [scheme, colors]);

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <DownloadProvider>
          <PlayerProvider>
            <AdhanProvider>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="(tabs)" />
                {/* The back swipe would compete with turning pages. */}
                <Stack.Screen name="reader" options={{ gestureEnabled: false }} />
              </Stack>
              <AdhanBanner />
              <WidgetPublisher />
            </AdhanProvider>
          </PlayerProvider>
        </DownloadProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}
