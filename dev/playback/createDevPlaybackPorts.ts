import type { PlaybackPorts } from '@/src/core/application/ports/playback';
import { createPlaybackPorts } from '@/src/core/infrastructure/playback/createPlaybackPorts';

export function createDevPlaybackPorts(): PlaybackPorts {
  return createPlaybackPorts();
}
