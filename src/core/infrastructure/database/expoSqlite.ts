import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import contentManifest from '@/assets/generated/contentManifest.json';

import type { KeyValueStore } from '../../application/ports/core';
import type { SqlConnection } from '../../application/ports/database';

const USER_DATABASE_NAME = 'user.db';
const CONTENT_DATABASE_NAME = 'content.db';
const CONTENT_HASH_KEY = 'content.hash';

async function openConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}

export function openUserConnection(): Promise<SqlConnection> {
  return openConnection(USER_DATABASE_NAME);
}

/**
 * Imports the bundled database only when its hash has changed, since Android reads the whole asset on each
 * import. The copy is not atomic, so the hash is stored only after it has finished.
 */
export async function openContentConnection(keyValueStore: KeyValueStore): Promise<SqlConnection> {
  if ((await keyValueStore.getItem(CONTENT_HASH_KEY)) !== contentManifest.hash) {
    await importDatabaseFromAssetAsync(CONTENT_DATABASE_NAME, {
      assetId: require('@/assets/generated/content.db'),
      forceOverwrite: true,
    });
    await keyValueStore.setItem(CONTENT_HASH_KEY, contentManifest.hash);
  }
  return openConnection(CONTENT_DATABASE_NAME);
}
