import { z } from 'zod';

import { isValidAyah, surahSchema } from '../quran/references';
import type { AyahRange } from '../quran/types';
import { instantSchema } from '../time/civilDate';

const countSchema = z.int().min(0);

export const recitationSessionSchema = z
  .object({
    id: z.string().min(1),
    fromSurah: surahSchema,
    fromAyah: z.int(),
    toSurah: surahSchema,
    toAyah: z.int(),
    startedAt: instantSchema,
    correct: countSchema,
    mistakes: countSchema,
    skipped: countSchema,
    extra: countSchema,
  })
  .refine(
    ({ fromSurah, fromAyah, toSurah, toAyah }) =>
      isValidAyah({ surah: fromSurah, ayah: fromAyah }) && isValidAyah({ surah: toSurah, ayah: toAyah }),
    'fromAyah and toAyah must exist in their surahs',
  );

export type RecitationSession = z.infer<typeof recitationSessionSchema>;
export type RecitationCounts = Pick<RecitationSession, 'correct' | 'mistakes' | 'skipped' | 'extra'>;

export function getSessionRange({ fromSurah, fromAyah, toSurah, toAyah }: RecitationSession): AyahRange {
  return { from: { surah: fromSurah, ayah: fromAyah }, to: { surah: toSurah, ayah: toAyah } };
}

/** Returns the share of the reached words that were correct. It is rounded down, so that one mistake never shows as 100%. */
export function calculateAccuracy({ correct, mistakes, skipped }: RecitationCounts): number {
  return Math.floor((100 * correct) / Math.max(correct + mistakes + skipped, 1)) / 100;
}
