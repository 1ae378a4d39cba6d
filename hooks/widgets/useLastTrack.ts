import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlayerStore } from '@/providers/PlayerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import { readLastPlayed } from '@/src/core/application/playback/lastPlayed';
import type { LastTrack } from '@/src/core/application/widget/createListeningEntries';

function selectLastTrack(track: LastTrack | null | undefined): LastTrack | null {
  return track ? { reciter: track.reciter, surah: track.surah } : null;
}

/** Returns the player's track, or the stored one while the player is closed. */
export function useLastTrack(): UseQueryResult<LastTrack | null> {
  const { keyValueStore } = useServices();
  const track = useStore(usePlayerStore(), (state) => state.track);
  return useQuery({
    queryKey: ['lastTrack', track?.reciter.id, track?.surah],
    // A fetched result is delivered by a timer, and Android runs none while it plays in the background.
    initialData: selectLastTrack(track) ?? undefined,
    // The stored track changes during playback, so it is read again each time the player closes.
    staleTime: 0,
    queryFn: async () => selectLastTrack(track ?? (await readLastPlayed(keyValueStore))),
  });
}
