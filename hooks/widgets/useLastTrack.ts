import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlayerStore } from '@/providers/PlayerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import { readLastPlayed } from '@/src/core/application/playback/lastPlayed';
import type { LastTrack } from '@/src/core/application/widget/createListeningEntries';

/** Returns the player's track, or the stored one while the player is closed. */
export function useLastTrack(): UseQueryResult<LastTrack | null> {
  const { keyValueStore } = useServices();
  const track = useStore(usePlayerStore(), (state) => state.track);
  return useQuery({
    queryKey: ['lastTrack', track?.reciter.id, track?.surah],
    // The stored track changes during playback, so it is read again each time the player closes.
    staleTime: 0,
    queryFn: async () => {
      const lastTrack = track ?? (await readLastPlayed(keyValueStore));
      return lastTrack ? { reciter: lastTrack.reciter, surah: lastTrack.surah } : null;
    },
  });
}
