import type { Services } from '@/src/core/infrastructure/createServices';
import type { QueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';

import { DEV_ACTIONS, DEV_CONTROLS } from './registry';

/** What the Chromium tests and the browser console can reach as `devBridge`. */
export interface DevBridge {
  services: Services;
  /** Set once the app has started. */
  queryClient?: QueryClient;
  setControl(name: string, value: string): void;
  runAction(name: string): Promise<void>;
  navigateTo(url: string): void;
  setParameters(parameters: Record<string, string | number>): void;
}

declare global {
  var devBridge: DevBridge;
}

function getEntry<Entry>(entries: Map<string, Entry>, name: string): Entry {
  const entry = entries.get(name);
  if (!entry) throw new Error(`name must be one of ${[...entries.keys()].join(', ')}, received ${name}`);
  return entry;
}

export function exposeDevBridge(services: Services): void {
  globalThis.devBridge = {
    services,
    setControl: (name, value) => getEntry(DEV_CONTROLS, name).store.setState(value),
    async runAction(name) {
      await getEntry(DEV_ACTIONS, name)(services);
      await devBridge.queryClient?.invalidateQueries();
    },
    navigateTo: (url) => router.push(url as Href),
    setParameters: (parameters) => router.setParams(parameters),
  };
}
