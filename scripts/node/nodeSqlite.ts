import { Database } from 'node-sqlite3-wasm';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SqlConnection } from '@/src/core/application/ports/database';

import { CONTENT_DATABASE_PATH } from '../assets/paths';

function createConnection(database: Database): SqlConnection {
  return {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters) => database.run(sql, parameters).changes,
    getAll: async <Row>(sql: string, parameters?: Parameters<SqlConnection['getAll']>[1]) =>
      database.all(sql, parameters) as Row[],
  };
}

export function openMemoryConnection(): SqlConnection {
  return createConnection(new Database());
}

/**
 * Opens a private copy, because the driver locks a file against every other process even for reading.
 * The copy is unlinked once its exclusive lock is held, so no process leaves a file behind.
 */
export function openContentCopy(): SqlConnection {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'quran-content-'));
  const copyPath = path.join(temporaryDirectory, 'content.db');
  copyFileSync(CONTENT_DATABASE_PATH, copyPath);
  const database = new Database(copyPath, { readOnly: true });
  database.exec('PRAGMA locking_mode = EXCLUSIVE; SELECT count(*) FROM sqlite_schema');
  rmSync(temporaryDirectory, { recursive: true });
  return createConnection(database);
}
