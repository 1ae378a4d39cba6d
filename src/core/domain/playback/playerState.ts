import type { ReciterIdentity } from '../media/catalogue';
import type { Instant } from '../time/civilDate';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export interface Track {
  reciter: ReciterIdentity;
  surah: number;
}

/** A range of ayahs inside the current surah. */
export interface RepeatRange {
  fromAyah: number;
  toAyah: number;
  /** How many times the range plays in all. Null repeats it until the user stops. */
  playCount: number | null;
}

export interface Repeat extends RepeatRange {
  completedCount: number;
}

export type SleepTimer = { kind: 'time'; minutes: number; endsAt: Instant } | { kind: 'surah' };

export type PlaybackIssue = 'unconfigured' | 'offline' | 'unavailable' | 'missing' | 'reconnecting';

export interface PlayerState {
  track: Track | null;
  ayah: number;
  /** `loading` lasts from a request to play until sound starts; `buffering` is a stall after that. */
  status: 'paused' | 'loading' | 'playing' | 'buffering';
  issue: PlaybackIssue | null;
  /** Zero until the recording is known. */
  durationMs: number;
  rate: number;
  repeat: Repeat | null;
  sleepTimer: SleepTimer | null;
}

export const IDLE_STATE: PlayerState = {
  track: null,
  ayah: 1,
  status: 'paused',
  issue: null,
  durationMs: 0,
  rate: 1,
  repeat: null,
  sleepTimer: null,
};

export function createAyahLoop(ayah: number): Repeat {
  return { fromAyah: ayah, toAyah: ayah, playCount: null, completedCount: 0 };
}

export function isAyahLoop(repeat: Repeat | null): boolean {
  return repeat !== null && repeat.playCount === null && repeat.fromAyah === repeat.toAyah;
}

/** Returns the repeat after the user moves to `ayah`: an ayah loop follows, and leaving a range ends it. */
export function moveRepeat(repeat: Repeat | null, ayah: number): Repeat | null {
  if (isAyahLoop(repeat)) return createAyahLoop(ayah);
  return repeat && ayah >= repeat.fromAyah && ayah <= repeat.toAyah ? repeat : null;
}

/** Returns the repeat after one more pass, or null when that pass was the last. */
export function completePass(repeat: Repeat): Repeat | null {
  const completedCount = repeat.completedCount + 1;
  return completedCount === repeat.playCount ? null : { ...repeat, completedCount };
}

export function isExpired(sleepTimer: SleepTimer | null, now: Instant): boolean {
  return sleepTimer?.kind === 'time' && now >= sleepTimer.endsAt;
}
