import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Preferences } from '@/src/core/domain/preferences/preferences';
import type { Services } from '@/src/core/infrastructure/createServices';

import { createRequiredContext } from './createRequiredContext';
import { useStore } from './useStore';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesProvider');

export { useServices };

/** All data is local and changes only through the app, so a query refreshes only when a write invalidates it. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useServices().preferences, (preferences) => preferences[name]);
}
