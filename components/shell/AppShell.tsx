import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceScope } from '@/components/ui/AppearanceScope';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { FeedbackProvider } from '@/providers/FeedbackProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { ThemeProvider, useTheme } from '@/providers/ThemeProvider';
import type { Services } from '@/src/core/infrastructure/createServices';

import { StartupGate } from './StartupGate';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

/** Everything that surrounds the router, in the app and in screen tests. */
export function AppShell({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ThemeProvider>
              <LanguageProvider>
                <FeedbackProvider>
                  <AppearanceScope className="bg-background">
                    <ThemedStatusBar />
                    <StartupGate>{children}</StartupGate>
                    <ToastHost />
                    <ConfirmationHost />
                  </AppearanceScope>
                </FeedbackProvider>
              </LanguageProvider>
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
