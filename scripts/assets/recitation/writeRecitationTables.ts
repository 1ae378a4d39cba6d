import type { Database } from 'node-sqlite3-wasm';

import type { Ayah } from '@/src/core/domain/quran/types';
import { MIN_DEVIATION_TOKEN_COUNT } from '@/src/core/domain/recitation/similarAyah';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

export function writeRecitationTables(database: Database, ayahs: Ayah[]): void {
  database.exec(`
    CREATE TABLE recitation_vocabulary (keys TEXT NOT NULL);
    CREATE TABLE recitation_ayah (ayah_id INTEGER PRIMARY KEY, text TEXT NOT NULL);
  `);
  const keysByAyah = ayahs.map(({ textPlain }) => normalizeText(textPlain).split(' '));
  database.run('INSERT INTO recitation_vocabulary VALUES (?)', [[...new Set(keysByAyah.flat())].join(' ')]);

  ayahs.forEach(({ id }, index) => {
    // A phrase can run past the end of its ayah, so each row also holds the words that follow.
    const followingKeys = keysByAyah
      .slice(index + 1, index + MIN_DEVIATION_TOKEN_COUNT)
      .flat()
      .slice(0, MIN_DEVIATION_TOKEN_COUNT - 1);
    database.run('INSERT INTO recitation_ayah VALUES (?, ?)', [
      id,
      ` ${[...keysByAyah[index], ...followingKeys].join(' ')} `,
    ]);
  });
}
