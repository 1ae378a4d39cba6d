import { z } from 'zod';

import { isValidAyah, surahSchema } from '../quran/references';
import type { AyahReference } from '../quran/types';
import { addDays, civilDateSchema, type CivilDate } from '../time/civilDate';

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
/** A hundred years. The limit keeps every due date inside the four-digit years of `CivilDate`. */
export const MAX_INTERVAL_DAYS = 36_500;
const EASE_PENALTY = 0.2;
const HARD_MULTIPLIER = 1.2;

export const ANSWERS = ['again', 'hard', 'good'] as const;
export type Answer = (typeof ANSWERS)[number];

export interface WordReference extends AyahReference {
  wordIndex: number;
}

export const wordCardSchema = z
  .object({
    id: z.string().min(1),
    surah: surahSchema,
    ayah: z.int(),
    wordIndex: z.int().nonnegative(),
    ease: z.number().min(MIN_EASE).max(INITIAL_EASE),
    intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
    dueDate: civilDateSchema,
    lapses: z.int().nonnegative(),
  })
  .refine(isValidAyah, 'ayah must exist in its surah');

export type WordCard = z.infer<typeof wordCardSchema>;

export function createWordCard(
  id: string,
  { surah, ayah, wordIndex }: WordReference,
  today: CivilDate,
): WordCard {
  return { id, surah, ayah, wordIndex, ease: INITIAL_EASE, intervalDays: 1, dueDate: today, lapses: 0 };
}

/** Good adds at least a day, because round(1 × 1.3) is 1 and the card would never advance. */
export function calculateIntervalDays({ intervalDays, ease }: WordCard, answer: Answer): number {
  const intervals: Record<Answer, number> = {
    again: 1,
    hard: Math.round(intervalDays * HARD_MULTIPLIER),
    good: Math.max(Math.round(intervalDays * ease), intervalDays + 1),
  };
  return Math.min(intervals[answer], MAX_INTERVAL_DAYS);
}

export function applyAnswer(card: WordCard, answer: Answer, today: CivilDate): WordCard {
  const intervalDays = calculateIntervalDays(card, answer);
  const scheduledCard = { ...card, intervalDays, dueDate: addDays(today, intervalDays) };
  if (answer !== 'again') return scheduledCard;

  // Rounding stops binary fractions from accumulating over repeated penalties.
  const ease = Math.max(Math.round((card.ease - EASE_PENALTY) * 100) / 100, MIN_EASE);
  return { ...scheduledCard, ease, lapses: card.lapses + 1 };
}
