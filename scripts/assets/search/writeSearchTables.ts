import type { Database } from 'node-sqlite3-wasm';

import { getAyahKey } from '@/src/core/domain/quran/references';
import type { Ayah } from '@/src/core/domain/quran/types';
import { encodeLetters } from '@/src/core/domain/search/encodeLetters';
import { countLetters, encodeMarkMasks, getMarkMasks } from '@/src/core/domain/search/marks';
import type { Spelling } from '@/src/core/domain/search/types';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

const LINE_END = ' \n';

/** The King Fahd Complex's plain edition and page layout have بعدما as one word here, where Tanzil has two. */
const JOINED_COMPOUND_AYAHS = new Set(['2:181', '8:6', '13:37']);

/** Highlighting counts the letters of the words on the phone, so normalisation must keep each of them. */
function createLine(words: string[]): string {
  const text = words.join(' ');
  const letters = normalizeText(text);
  if (countLetters(letters) !== countLetters(text)) {
    throw new Error(`normalizeText changed the letter count of "${text}"`);
  }
  return letters + LINE_END;
}

function createPlainLine(ayah: Ayah): string {
  const line = createLine(ayah.plainWords);
  return JOINED_COMPOUND_AYAHS.has(getAyahKey(ayah)) ? line.replace('بعد ما', 'بعدما') : line;
}

function createMarkLine({ words }: Ayah): string {
  return words.map((word) => encodeMarkMasks(getMarkMasks(word))).join(' ') + LINE_END;
}

function insertText(database: Database, spelling: Spelling, lines: string[], markLines: string[]): void {
  const misalignedIndex = markLines.findIndex((marks, index) => marks.length !== lines[index].length);
  if (misalignedIndex !== -1) {
    throw new Error(`the marks of ayah id ${misalignedIndex + 1} do not align with its letters`);
  }
  const lineStarts = [0];
  lines.forEach((line, index) => lineStarts.push(lineStarts[index] + line.length));
  database.run('INSERT INTO search_text VALUES (?, ?, ?, ?)', [
    spelling,
    encodeLetters(lines.join('')),
    JSON.stringify(lineStarts),
    markLines.join(''),
  ]);
}

export function writeSearchTables(database: Database, ayahs: Ayah[]): void {
  database.exec(`
    CREATE TABLE search_text (
      spelling TEXT PRIMARY KEY,
      letters TEXT NOT NULL,
      line_starts_json TEXT NOT NULL,
      marks TEXT NOT NULL
    );
  `);
  const uthmaniLines = ayahs.map((ayah) => createLine(ayah.words));
  insertText(database, 'plain', ayahs.map(createPlainLine), []);
  insertText(database, 'uthmani', uthmaniLines, ayahs.map(createMarkLine));
}
