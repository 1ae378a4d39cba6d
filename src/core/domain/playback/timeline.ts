import type { AyahTimings } from '../media/catalogue';

export const PROGRESS_INTERVAL_MS = 50;

/** A seek can land a little before its target, which must not count as the previous ayah. */
const SEEK_TOLERANCE_MS = 20;

/** One interval, and half of another for a late update. */
const LOOKAHEAD_MS = PROGRESS_INTERVAL_MS * 1.5;

/** Returns the ayah at `positionMs`. The basmalah before the first ayah counts as that ayah. */
export function findAyahAt(timings: AyahTimings, positionMs: number): number {
  const nextIndex = timings.findIndex(([startMs]) => startMs > positionMs + SEEK_TOLERANCE_MS);
  return nextIndex < 0 ? timings.length : Math.max(nextIndex, 1);
}

/** Returns where playback from `ayah` begins. For the first ayah that includes the basmalah. */
export function getEntryPosition(timings: AyahTimings, ayah: number): number {
  return ayah === 1 ? 0 : getAyahStart(timings, ayah);
}

export function getAyahStart(timings: AyahTimings, ayah: number): number {
  return timings[ayah - 1][0];
}

/** Returns true when the next update could fall after `ayah`, or inside a next ayah that overlaps it. */
export function isAyahEnding(timings: AyahTimings, ayah: number, positionMs: number, rate: number): boolean {
  const boundaryMs = Math.min(timings[ayah - 1][1], timings[ayah]?.[0] ?? Infinity);
  return positionMs + LOOKAHEAD_MS * rate >= boundaryMs;
}
