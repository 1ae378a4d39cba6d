import type { z } from 'zod';

import type { KeyValueStore } from './ports/core';

/** Reads a JSON record. A missing, malformed or invalid record gives undefined. */
export async function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await store.getItem(key);
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function writeRecord(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
