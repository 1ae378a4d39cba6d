import type { Prayer, PrayerSettings } from '../prayer/prayerSettings';
import type { Language } from '../preferences/preferences';

export interface SoundFile {
  fileName: string;
  durationMs: number;
}

export interface Voice {
  id: string;
  name: Record<Language, string>;
  /** The recording has the phrase that only the Fajr adhan contains. */
  isFajr: boolean;
  /** The whole recording, bundled on Android. */
  recording: SoundFile;
  /** Consecutive parts under 30 s, bundled on iOS. */
  segments: SoundFile[];
}

/** What the asset build reports about the bundled sounds. */
export interface AdhanManifest {
  hasTestTones: boolean;
  voices: Voice[];
}

/** Fajr has a voice of its own, and the other prayers share one. */
export type VoiceSetting = 'muezzinId' | 'fajrMuezzinId';

export function getVoiceSetting(prayer: Prayer): VoiceSetting {
  return prayer === 'fajr' ? 'fajrMuezzinId' : 'muezzinId';
}

/** Returns the voices that `setting` can take, its default first. */
export function listVoices(voices: Voice[], setting: VoiceSetting): Voice[] {
  const regularVoices = voices.filter((voice) => !voice.isFajr);
  return setting === 'muezzinId'
    ? regularVoices
    : [...voices.filter((voice) => voice.isFajr), ...regularVoices];
}

export function getSelectedVoice(voices: Voice[], settings: PrayerSettings, setting: VoiceSetting): Voice {
  const candidates = listVoices(voices, setting);
  return candidates.find((voice) => voice.id === settings[setting]) ?? candidates[0];
}
