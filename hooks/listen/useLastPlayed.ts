import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { readLastPlayed, type LastPlayed } from '@/src/core/application/playback/lastPlayed';

/** The player writes without invalidating, so each mount reads again. */
export function useLastPlayed(): UseQueryResult<LastPlayed | null> {
  const { keyValueStore } = useServices();
  return useQuery({
    queryKey: ['lastPlayed'],
    queryFn: async () => (await readLastPlayed(keyValueStore)) ?? null,
    gcTime: 0,
  });
}
