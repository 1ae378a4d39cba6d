import { z } from 'zod';

import { PAGE_COUNT, SURAH_COUNT } from './constants';
import { SURAHS } from './quranIndex';
import type { AyahReference } from './types';

export const surahSchema = z.int().min(1).max(SURAH_COUNT);
export const pageSchema = z.int().min(1).max(PAGE_COUNT);

export function isValidAyah({ surah, ayah }: AyahReference): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (SURAHS[surah - 1]?.ayahCount ?? 0);
}

export const ayahReferenceSchema = z
  .object({ surah: surahSchema, ayah: z.int() })
  .refine(isValidAyah, 'ayah must exist in its surah');

/** Parses a machine-written key such as "2:255". Typed input goes through `parseDestination`. */
export const ayahKeySchema = z
  .string()
  .regex(/^\d+:\d+$/)
  .transform((key) => {
    const [surah, ayah] = key.split(':').map(Number);
    return { surah, ayah };
  })
  .pipe(ayahReferenceSchema);

export function getAyahKey({ surah, ayah }: AyahReference): string {
  return `${surah}:${ayah}`;
}

export function isSameAyah(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}
