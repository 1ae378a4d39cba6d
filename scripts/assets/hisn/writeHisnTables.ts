import type { Database } from 'node-sqlite3-wasm';

import type { Ayah } from '@/src/core/domain/quran/types';

export function writeHisnTables(_database: Database, _ayahs: Ayah[]): void {}
