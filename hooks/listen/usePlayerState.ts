import { usePlayerStore } from '@/providers/PlayerProvider';
import { useStore } from '@/providers/useStore';
import type { PlayerState } from '@/src/core/domain/playback/playerState';

export function usePlayerState<Name extends keyof PlayerState>(name: Name): PlayerState[Name] {
  return useStore(usePlayerStore(), (state) => state[name]);
}
