import type { PlaybackPorts } from '../../application/ports/playback';

export function createPlaybackPorts(): PlaybackPorts {
  return {};
}
