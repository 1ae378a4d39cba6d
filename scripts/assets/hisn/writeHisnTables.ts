import type { Database } from 'node-sqlite3-wasm';

import type { Dhikr } from '@/src/core/domain/adhkar/hisn';
import type { Ayah } from '@/src/core/domain/quran/types';

import { buildBook } from './buildBook';
import { readSource } from './readSource';

function createSearchText({ steps }: Dhikr): string {
  const searchWords = steps.flatMap(({ segments }) => segments.flatMap((segment) => segment.searchWords));
  return searchWords.filter(Boolean).join(' ');
}

export function writeHisnTables(database: Database, ayahs: Ayah[]): void {
  const { chapters, adhkar } = buildBook(readSource(), ayahs);

  database.exec(`
    CREATE TABLE hisn_chapter (number INTEGER PRIMARY KEY, chapter_json TEXT NOT NULL);
    CREATE TABLE hisn_dhikr (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      section TEXT NOT NULL,
      search_text TEXT NOT NULL,
      dhikr_json TEXT NOT NULL
    );
    CREATE INDEX hisn_dhikr_by_section ON hisn_dhikr (section);
  `);
  for (const chapter of chapters) {
    database.run('INSERT INTO hisn_chapter VALUES (?, ?)', [chapter.number, JSON.stringify(chapter)]);
  }
  for (const [position, dhikr] of adhkar.entries()) {
    database.run('INSERT INTO hisn_dhikr VALUES (?, ?, ?, ?, ?)', [
      position,
      dhikr.id,
      String(dhikr.section),
      createSearchText(dhikr),
      JSON.stringify(dhikr),
    ]);
  }
}
