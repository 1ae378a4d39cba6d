import { router } from 'expo-router';
import { z } from 'zod';

import { getDestinationPage, type Destination } from '@/src/core/domain/quran/parseDestination';
import { ayahKeySchema, getAyahKey, pageSchema } from '@/src/core/domain/quran/references';
import type { AyahReference } from '@/src/core/domain/quran/types';

/** With neither `page` nor `ayah`, the reader opens at the saved position. */
export const readerParametersSchema = z.object({
  page: z.string().transform(Number).pipe(pageSchema).optional(),
  ayah: ayahKeySchema.optional(),
  words: z
    .string()
    .regex(/^\d+(,\d+)*$/)
    .transform((list) => list.split(',').map(Number))
    .optional(),
});

export function openPage(page: number): void {
  router.navigate({ pathname: '/reader', params: { page } });
}

/**
 * Opens the ayah's page with the ayah, or only `wordIndexes`, highlighted. The saved position stays as it is
 * until the user reads on.
 */
export function openAyah(reference: AyahReference, wordIndexes: readonly number[] = []): void {
  const words = wordIndexes.length > 0 ? { words: wordIndexes.join(',') } : {};
  router.navigate({ pathname: '/reader', params: { ayah: getAyahKey(reference), ...words } });
}

export function openDestination(destination: Destination): void {
  if (destination.kind === 'ayah') {
    openAyah(destination.reference);
  } else {
    openPage(getDestinationPage(destination));
  }
}
