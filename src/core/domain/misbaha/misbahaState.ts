import { z } from 'zod';

import { parseInteger } from '../text/normalizeText';

export const MAX_TARGET = 9999;
export const PRESET_TARGETS: readonly number[] = [33, 99];

const targetSchema = z.number().int().min(1).max(MAX_TARGET);

export const misbahaStateSchema = z.object({
  styleId: z.number().int().min(1).max(8),
  /** Every bead since the last reset, over all rounds. */
  count: z.number().int().min(0),
  target: targetSchema,
});

export type MisbahaState = z.infer<typeof misbahaStateSchema>;

export const DEFAULT_MISBAHA_STATE: MisbahaState = { styleId: 1, count: 0, target: 33 };

interface RoundProgress {
  /** From 1 to the target. It is 0 only before the first bead. */
  countInRound: number;
  completedRoundCount: number;
  isTargetReached: boolean;
}

/** A completed round stays on display until the next bead starts another. */
export function getRoundProgress({ count, target }: Pick<MisbahaState, 'count' | 'target'>): RoundProgress {
  const isTargetReached = count > 0 && count % target === 0;
  return {
    countInRound: isTargetReached ? target : count % target,
    completedRoundCount: Math.floor(count / target),
    isTargetReached,
  };
}

/** Returns null unless `text` is a whole number from 1 to `MAX_TARGET`. */
export function parseTarget(text: string): number | null {
  return targetSchema.safeParse(parseInteger(text)).data ?? null;
}
