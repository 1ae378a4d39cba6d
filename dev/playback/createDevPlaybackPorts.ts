import type { PlaybackPorts } from '@/src/core/application/ports/playback';
import { createPlaybackPorts } from '@/src/core/infrastructure/playback/createPlaybackPorts';

import { IS_BROWSER } from '../isBrowser';
import { BrowserRecitationAudio } from './BrowserRecitationAudio';

export function createDevPlaybackPorts(): PlaybackPorts {
  return IS_BROWSER ? { recitationAudio: new BrowserRecitationAudio() } : createPlaybackPorts();
}
