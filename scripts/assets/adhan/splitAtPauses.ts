import { getDurationMs, sliceClip, type AudioClip } from '../audio/clips';

/** iOS replaces a notification sound of 30 s or more with the default one. */
const MAX_SEGMENT_MS = 29_000;
const CUT_STEP_MS = 100;
/** Longer than the gap between two words, and shorter than a breath. */
const POWER_WINDOW_MS = 400;
/** What a cut costs even in silence, because each segment takes one of the 64 notification slots. */
const BASE_CUT_COST = 0.1;

interface Split {
  cost: number;
  /** The start of each segment. */
  startTimesMs: number[];
}

function measurePower({ samples }: AudioClip): number {
  return samples.reduce((total, sample) => total + sample * sample, 0) / samples.length;
}

/** Returns the cheapest of `splits` whose last segment can extend to `endMs`. */
function findCheapestSplit(splits: Split[], endMs: number): Split {
  return splits
    .filter(({ startTimesMs }) => endMs - startTimesMs[startTimesMs.length - 1] <= MAX_SEGMENT_MS)
    .reduce((cheapest, split) => (split.cost < cheapest.cost ? split : cheapest));
}

/**
 * Returns consecutive parts of `clip`, each short enough for an iOS notification. A cut costs the power around
 * it relative to the whole clip's, and dynamic programming finds the cuts with the lowest total.
 */
export function splitAtPauses(clip: AudioClip): AudioClip[] {
  const durationMs = getDurationMs(clip);
  const meanPower = measurePower(clip);
  const splits: Split[] = [{ cost: 0, startTimesMs: [0] }];

  for (let cutMs = POWER_WINDOW_MS; cutMs < durationMs; cutMs += CUT_STEP_MS) {
    const power = measurePower(sliceClip(clip, cutMs - POWER_WINDOW_MS / 2, cutMs + POWER_WINDOW_MS / 2));
    const { cost, startTimesMs } = findCheapestSplit(splits, cutMs);
    splits.push({ cost: cost + BASE_CUT_COST + power / meanPower, startTimesMs: [...startTimesMs, cutMs] });
  }

  const { startTimesMs } = findCheapestSplit(splits, durationMs);
  return startTimesMs.map((startMs, index) => sliceClip(clip, startMs, startTimesMs[index + 1] ?? Infinity));
}
