import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import type { Services } from '@/src/core/infrastructure/createServices';

const routeContext = require.context('./app');

/** Starts the app on `services`. `Wrapper` lets an entry point add its own providers around the router. */
export function registerApp(services: Services, Wrapper: ComponentType<PropsWithChildren> = Fragment): void {
  function AppRoot(): ReactNode {
    return (
      <AppShell services={services}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </AppShell>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(AppRoot);
}
