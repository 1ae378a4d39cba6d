import { router } from 'expo-router';
import { z } from 'zod';

import { getAyahId } from '@/src/core/domain/quran/quranIndex';
import { ayahKeySchema, getAyahKey } from '@/src/core/domain/quran/references';
import type { AyahRange } from '@/src/core/domain/quran/types';

const modeSchema = z.enum(['voice', 'tap']);

export type RecitationMode = z.infer<typeof modeSchema>;

export const recitationParametersSchema = z
  .object({ from: ayahKeySchema, to: ayahKeySchema, mode: modeSchema.default('voice') })
  .refine(({ from, to }) => getAyahId(from) <= getAyahId(to), {
    error: 'from must not follow to',
    when: ({ issues }) => issues.length === 0,
  });

export function openRecitation({ from, to }: AyahRange, mode: RecitationMode): void {
  router.navigate({ pathname: '/recitation', params: { from: getAyahKey(from), to: getAyahKey(to), mode } });
}
