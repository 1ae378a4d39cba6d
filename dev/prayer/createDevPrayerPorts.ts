import type { PrayerPorts } from '@/src/core/application/ports/prayer';
import type { Voice } from '@/src/core/domain/adhan/voices';
import { createPrayerPorts } from '@/src/core/infrastructure/prayer/createPrayerPorts';
import { ExpoAdhanAudio, type PlayableFile } from '@/src/core/infrastructure/prayer/ExpoAdhanAudio';

import { IS_BROWSER } from '../isBrowser';
import { BrowserScheduler } from './BrowserScheduler';
import { createDevLocator } from './devLocator';

/** A browser has no native resources, so it loads the Android recordings as bundler assets. */
function listBrowserFiles({ recording }: Voice): PlayableFile[] {
  const loadRecording = require.context('../../assets/generated/adhan/android', false, /\.(mp3|wav)$/);
  return [{ source: loadRecording(`./${recording.fileName}`), durationMs: recording.durationMs }];
}

export function createDevPrayerPorts(): PrayerPorts {
  const ports = createPrayerPorts();
  return {
    ...ports,
    locator: createDevLocator(ports.locator),
    ...(IS_BROWSER && {
      scheduler: new BrowserScheduler(),
      adhanAudio: new ExpoAdhanAudio(listBrowserFiles),
    }),
  };
}
