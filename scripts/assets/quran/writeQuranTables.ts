import type { Database } from 'node-sqlite3-wasm';

import type { Ayah } from '@/src/core/domain/quran/types';

import { buildPages } from './buildPages';
import { verifyPages } from './verifyPages';

export function writeQuranTables(database: Database, ayahs: Ayah[]): void {
  const pages = buildPages(ayahs);
  verifyPages(pages);

  database.exec(`
    CREATE TABLE ayah (
      id INTEGER PRIMARY KEY,
      surah INTEGER NOT NULL,
      ayah INTEGER NOT NULL,
      page INTEGER NOT NULL,
      juz INTEGER NOT NULL,
      text_uthmani TEXT NOT NULL,
      plain_words TEXT NOT NULL
    );
    CREATE INDEX ayah_by_page ON ayah (page);
    CREATE TABLE page (number INTEGER PRIMARY KEY, first_glyph_width_em REAL NOT NULL, lines_json TEXT NOT NULL);
  `);
  for (const { id, surah, ayah, page, juz, textUthmani, plainWords } of ayahs) {
    database.run('INSERT INTO ayah VALUES (?, ?, ?, ?, ?, ?, ?)', [
      id,
      surah,
      ayah,
      page,
      juz,
      textUthmani,
      plainWords.join('|'),
    ]);
  }
  for (const { page, firstGlyphWidthEm, lines } of pages) {
    database.run('INSERT INTO page VALUES (?, ?, ?)', [page, firstGlyphWidthEm, JSON.stringify(lines)]);
  }
}
