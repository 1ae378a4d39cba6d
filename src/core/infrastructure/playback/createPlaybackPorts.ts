import { ExpoRecitationAudio } from './ExpoRecitationAudio';
import type { PlaybackPorts } from '../../application/ports/playback';

export function createPlaybackPorts(): PlaybackPorts {
  return { recitationAudio: new ExpoRecitationAudio() };
}
