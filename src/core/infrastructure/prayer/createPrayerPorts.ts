import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import manifest from '@/assets/generated/adhan/manifest.json';

import { ExpoAdhanAudio, type PlayableFile } from './ExpoAdhanAudio';
import { expoLocator } from './expoLocator';
import { ExpoScheduler } from './ExpoScheduler';
import type { PrayerPorts } from '../../application/ports/prayer';
import type { Voice } from '../../domain/adhan/voices';

function listIosFiles({ segments }: Voice): PlayableFile[] {
  return segments.map(({ fileName, durationMs }) => ({
    source: new File(Paths.bundle, fileName).uri,
    durationMs,
  }));
}

function listAndroidFiles({ recording }: Voice): PlayableFile[] {
  return [{ source: `file:///android_res/raw/${recording.fileName}`, durationMs: recording.durationMs }];
}

export function createPrayerPorts(): PrayerPorts {
  const isIos = Platform.OS === 'ios';
  return {
    scheduler: new ExpoScheduler(isIos ? 'ios' : 'android'),
    locator: expoLocator,
    // The app plays the notification sounds themselves, so that no recording is bundled twice.
    adhanAudio: new ExpoAdhanAudio(isIos ? listIosFiles : listAndroidFiles),
    adhanVoices: manifest.voices,
  };
}
