import { randomUUID } from 'node:crypto';

import { openContentCopy, openMemoryConnection } from '@/scripts/node/nodeSqlite';
import type { Clock, ConnectionType, KeyValueStore, NetworkMonitor } from '@/src/core/application/ports/core';
import type { SqlConnection } from '@/src/core/application/ports/database';
import { Store } from '@/src/core/application/Store';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]) {
    entries.forEach(([key, value]) => this.items.set(key, value));
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

/** Stands still until a test sets it. */
export class FakeClock implements Clock {
  time = Date.parse('2027-01-10T12:00:00Z');
  timeZone = 'Europe/London';
  is24Hour = true;

  setTime(isoInstant: string) {
    this.time = Date.parse(isoInstant);
  }

  getTime = () => this.time;
  getTimeZone = () => this.timeZone;
  uses24HourClock = () => this.is24Hour;
}

export class FakeNetwork implements NetworkMonitor {
  private readonly store = new Store<ConnectionType>('wifi');

  setConnectionType(connectionType: ConnectionType) {
    this.store.setState(connectionType);
  }

  getConnectionType = async () => this.store.getState();
  subscribe = (listener: (connectionType: ConnectionType) => void) =>
    this.store.subscribe(() => listener(this.store.getState()));
}

let contentConnection: SqlConnection | undefined;

export function createFakeCorePorts() {
  const userConnection = openMemoryConnection();
  return {
    userConnection,
    /** While read-only, SQLite refuses every write, as it does on a full disk. */
    setUserDatabaseReadOnly: (isReadOnly: boolean) =>
      userConnection.execute(`PRAGMA query_only = ${isReadOnly}`),
    openUserConnection: async () => userConnection,
    openContentConnection: async () => (contentConnection ??= openContentCopy()),
    keyValueStore: new FakeKeyValueStore(),
    clock: new FakeClock(),
    network: new FakeNetwork(),
    deviceLanguageCode: 'en',
    createId: (): string => randomUUID(),
  };
}
