import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { STARTUP_FONT_ASSETS } from '@/constants/fonts';
import { useServices } from '@/providers/ServicesProvider';

/** Loads what the first screen needs, and hides the splash screen once that has succeeded or failed. */
export function useStartup(): UseQueryResult<true> {
  const services = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    queryFn: async (): Promise<true> => {
      const tasks = [loadAsync(STARTUP_FONT_ASSETS), services.preferences.load(), services.openDatabases()];
      // The failure screen also needs the fonts and the language, so no task may cut another short.
      await Promise.allSettled(tasks);
      await Promise.all(tasks);
      return true;
    },
  });

  useEffect(() => {
    if (!startup.isPending) hide();
  }, [startup.isPending]);

  return startup;
}
