import { usePlayerStore } from '@/providers/PlayerProvider';
import { useStore } from '@/providers/useStore';
import { getAyahId } from '@/src/core/domain/quran/quranIndex';

/** Returns the id of the ayah that the player is on, or null. */
export function usePlayingAyahId(): number | null {
  return useStore(usePlayerStore(), ({ track, ayah }) => track && getAyahId({ surah: track.surah, ayah }));
}
