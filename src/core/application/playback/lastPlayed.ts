import { z } from 'zod';

import { reciterIdentitySchema } from '../../domain/media/catalogue';
import { isValidAyah } from '../../domain/quran/references';
import type { KeyValueStore } from '../ports/core';
import { readRecord, writeRecord } from '../storedRecords';

const LAST_PLAYED_KEY = 'playback.lastPlayed';

const lastPlayedSchema = z
  .object({
    reciter: reciterIdentitySchema,
    surah: z.int(),
    ayah: z.int(),
    positionMs: z.number().nonnegative(),
  })
  .refine(isValidAyah);

export type LastPlayed = z.infer<typeof lastPlayedSchema>;

export function readLastPlayed(store: KeyValueStore): Promise<LastPlayed | undefined> {
  return readRecord(store, LAST_PLAYED_KEY, lastPlayedSchema);
}

export function writeLastPlayed(store: KeyValueStore, lastPlayed: LastPlayed): Promise<void> {
  return writeRecord(store, LAST_PLAYED_KEY, lastPlayed);
}
