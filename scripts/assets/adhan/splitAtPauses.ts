import { getDurationMs, sliceClip, type AudioClip } from '../audio/clips';

/** iOS replaces a notification sound of 30 s or more with the default one. */
const MAX_SEGMENT_MS = 29_000;
const MIN_SEGMENT_MS = 8000;
const CUT_STEP_MS = 100;
/** Longer than the gap between two words, and shorter than a breath. */
const LEVEL_WINDOW_MS = 400;
/** A point counts as a pause when it is at most this much louder than the quietest one. */
const PAUSE_TOLERANCE_DB = 6;
const SILENCE_DB = -45;

function measureLevelDb(clip: AudioClip, timeMs: number): number {
  const { samples } = sliceClip(clip, timeMs - LEVEL_WINDOW_MS / 2, timeMs + LEVEL_WINDOW_MS / 2);
  const power = samples.reduce((total, sample) => total + sample * sample, 0) / samples.length;
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

/** Prefers the latest pause, because each segment takes one of the 64 notification slots. */
function findCutMs(clip: AudioClip): number {
  const latestCutMs = Math.min(MAX_SEGMENT_MS, getDurationMs(clip) - MIN_SEGMENT_MS);
  const candidates = [];
  for (let timeMs = latestCutMs; timeMs >= MIN_SEGMENT_MS; timeMs -= CUT_STEP_MS) {
    candidates.push({ timeMs, levelDb: measureLevelDb(clip, timeMs) });
  }
  const pauseLevelDb = Math.min(...candidates.map(({ levelDb }) => levelDb)) + PAUSE_TOLERANCE_DB;

  let index = candidates.findIndex(({ levelDb }) => levelDb <= pauseLevelDb);
  // Move back to the quietest point of that pause.
  while (index + 1 < candidates.length && candidates[index + 1].levelDb < candidates[index].levelDb)
    index += 1;
  return candidates[index].timeMs;
}

/** Returns consecutive parts of `clip`, each short enough for an iOS notification. */
export function splitAtPauses(clip: AudioClip): AudioClip[] {
  if (getDurationMs(clip) <= MAX_SEGMENT_MS) return [clip];
  const cutMs = findCutMs(clip);
  return [sliceClip(clip, 0, cutMs), ...splitAtPauses(sliceClip(clip, cutMs, Infinity))];
}
