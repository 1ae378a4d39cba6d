import { Database } from 'node-sqlite3-wasm';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeCityTables } from './cities/writeCityTables';
import { writeHisnTables } from './hisn/writeHisnTables';
import { writeGeneratedFile } from './paths';
import { readAyahs } from './quran/readAyahs';
import { writeQuranTables } from './quran/writeQuranTables';
import { writeRecitationTables } from './recitation/writeRecitationTables';
import { writeSearchTables } from './search/writeSearchTables';

export function buildContentDatabase(): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'quran-content-'));
  const databasePath = path.join(temporaryDirectory, 'content.db');
  const database = new Database(databasePath);
  try {
    const ayahs = readAyahs();
    database.exec('BEGIN');
    writeQuranTables(database, ayahs);
    writeSearchTables(database, ayahs);
    writeRecitationTables(database, ayahs);
    writeHisnTables(database, ayahs);
    writeCityTables(database);
    database.exec('COMMIT; VACUUM');

    const bytes = readFileSync(databasePath);
    const hash = createHash('sha256').update(bytes).digest('hex');
    writeGeneratedFile('content.db', bytes);
    writeGeneratedFile('contentManifest.json', JSON.stringify({ hash }));
  } finally {
    database.close();
    rmSync(temporaryDirectory, { recursive: true });
  }
}
