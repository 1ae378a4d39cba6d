import type { Database } from 'node-sqlite3-wasm';

export function writeCityTables(_database: Database): void {}
