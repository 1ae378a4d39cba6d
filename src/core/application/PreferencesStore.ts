import type { z } from 'zod';

import type { KeyValueStore } from './ports/core';
import { Store } from './Store';
import { readRecord } from './storedRecords';
import { preferencesSchema, type Preferences } from '../domain/preferences/preferences';

const KEY_PREFIX = 'preferences.';

/** Keeps each preference under its own key, so that one invalid value resets only itself. */
export class PreferencesStore extends Store<Preferences> {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    defaults: Preferences,
  ) {
    super(defaults);
  }

  async load(): Promise<void> {
    const entries = await Promise.all(
      Object.entries<z.ZodType>(preferencesSchema.shape).map(async ([name, schema]) => [
        name,
        await readRecord(this.keyValueStore, KEY_PREFIX + name, schema),
      ]),
    );
    const stored = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    this.setState({ ...this.getState(), ...stored });
  }

  /** Publishes `changes` only after they are stored, so that a failed write is never shown as saved. */
  async update(changes: Partial<Preferences>): Promise<void> {
    await this.keyValueStore.multiSet(
      Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
    );
    this.setState({ ...this.getState(), ...changes });
  }
}
