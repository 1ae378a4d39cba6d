import { dhikrProgressSchema } from '../../domain/adhkar/dhikrProgress';
import type { Library } from '../../domain/backup/library';
import { khatmaPlanSchema } from '../../domain/khatma/khatmaPlan';
import { bookmarkSchema } from '../../domain/library/bookmark';
import { reflectionSchema } from '../../domain/library/reflection';
import { ribbonSchema } from '../../domain/library/ribbon';
import { misbahaStateSchema } from '../../domain/misbaha/misbahaState';
import { readingPositionSchema } from '../../domain/mushaf/readingPosition';
import { prayerSettingsSchema } from '../../domain/prayer/prayerSettings';
import { recitationSessionSchema } from '../../domain/recitation/recitationSession';
import { wordCardSchema } from '../../domain/words/wordCard';

export type Row = Record<string, unknown>;

/** Maps one entry of `Library` to its table. */
export interface LibraryTable {
  name: string;
  /** Row fields in camel case. `getColumnName` gives their columns. */
  fields: string[];
  convertFromRows(rows: Row[]): unknown;
  convertToRows(library: Library): Row[];
}

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function defineListTable(
  name: string,
  schema: { shape: object },
  selectRecords: (library: Library) => Row[],
): LibraryTable {
  return {
    name,
    fields: Object.keys(schema.shape),
    convertFromRows: (rows) => rows,
    convertToRows: selectRecords,
  };
}

/** The table has at most one row, whose `id` SQLite sets to 1. */
function defineSingleRowTable(
  name: string,
  schema: { shape: object },
  selectRecord: (library: Library) => Row | null,
): LibraryTable {
  return {
    name,
    fields: Object.keys(schema.shape),
    convertFromRows: ([row]) => row ?? null,
    convertToRows: (library) => [selectRecord(library) ?? []].flat(),
  };
}

export const BACKUP_TABLES: Record<keyof Library, LibraryTable> = {
  bookmarks: defineListTable('bookmark', bookmarkSchema, (library) => library.bookmarks),
  reflections: defineListTable('reflection', reflectionSchema, (library) => library.reflections),
  ribbons: defineListTable('ribbon', ribbonSchema, (library) => library.ribbons),
  khatmaPlans: defineListTable('khatma_plan', khatmaPlanSchema, (library) => library.khatmaPlans),
  wordCards: defineListTable('word_card', wordCardSchema, (library) => library.wordCards),
  recitationSessions: defineListTable(
    'recitation_session',
    recitationSessionSchema,
    (library) => library.recitationSessions,
  ),
  dhikrProgress: {
    ...defineListTable('dhikr_progress', dhikrProgressSchema, (library) => library.dhikrProgress),
    convertFromRows: (rows) => rows.map((row) => ({ ...row, favourite: row.favourite === 1 })),
  },
  misbaha: defineSingleRowTable('misbaha_state', misbahaStateSchema, (library) => library.misbaha),
  readingPosition: defineSingleRowTable(
    'reading_position',
    readingPositionSchema,
    (library) => library.readingPosition,
  ),
  prayerSettings: {
    name: 'prayer_settings',
    fields: ['settingsJson'],
    // As in the app, invalid settings count as no location. They must not block a backup.
    convertFromRows: ([row]) =>
      row
        ? prayerSettingsSchema
            .nullable()
            .catch(null)
            .parse(JSON.parse(String(row.settingsJson)))
        : null,
    convertToRows: ({ prayerSettings }) =>
      prayerSettings ? [{ settingsJson: JSON.stringify(prayerSettings) }] : [],
  },
};
