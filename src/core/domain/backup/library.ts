import { z } from 'zod';

import { dhikrProgressSchema } from '../adhkar/dhikrProgress';
import { khatmaPlanSchema } from '../khatma/khatmaPlan';
import { bookmarkSchema } from '../library/bookmark';
import { reflectionSchema } from '../library/reflection';
import { ribbonSchema } from '../library/ribbon';
import { misbahaStateSchema } from '../misbaha/misbahaState';
import { readingPositionSchema } from '../mushaf/readingPosition';
import { prayerSettingsSchema } from '../prayer/prayerSettings';
import { getAyahKey } from '../quran/references';
import { recitationSessionSchema } from '../recitation/recitationSession';
import { wordCardSchema } from '../words/wordCard';

/** Mirrors the unique constraints of a table, so that a duplicate is refused before the user confirms. */
function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  ...keyGetters: ((item: Item) => string)[]
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .refine(
      (items) => keyGetters.every((getKey) => new Set(items.map(getKey)).size === items.length),
      'records must have unique keys',
    );
}

function getId({ id }: { id: string }): string {
  return id;
}

/** Everything of the user's that the database holds. */
export const librarySchema = z.object({
  bookmarks: createListSchema(bookmarkSchema, getId, getAyahKey),
  reflections: createListSchema(reflectionSchema, getId),
  ribbons: createListSchema(ribbonSchema, (ribbon) => ribbon.kind),
  khatmaPlans: createListSchema(khatmaPlanSchema, getId),
  wordCards: createListSchema(wordCardSchema, getId, (card) => `${getAyahKey(card)}:${card.wordIndex}`),
  recitationSessions: createListSchema(recitationSessionSchema, getId),
  dhikrProgress: createListSchema(dhikrProgressSchema, (progress) => progress.dhikrId),
  misbaha: misbahaStateSchema.nullable(),
  readingPosition: readingPositionSchema.nullable(),
  prayerSettings: prayerSettingsSchema.nullable(),
});

export type Library = z.infer<typeof librarySchema>;

export const COUNTED_KINDS = [
  'bookmarks',
  'reflections',
  'ribbons',
  'khatmaPlans',
  'wordCards',
  'recitationSessions',
  'favourites',
] as const;

export type RecordCounts = Record<(typeof COUNTED_KINDS)[number], number>;

export function countRecords(library: Library): RecordCounts {
  return {
    bookmarks: library.bookmarks.length,
    reflections: library.reflections.length,
    ribbons: library.ribbons.length,
    khatmaPlans: library.khatmaPlans.length,
    wordCards: library.wordCards.length,
    recitationSessions: library.recitationSessions.length,
    favourites: library.dhikrProgress.filter((progress) => progress.favourite).length,
  };
}
