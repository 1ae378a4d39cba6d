import type { SqlConnection } from './database';
import type { Instant } from '../../domain/time/civilDate';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getTime(): Instant;
  /** Returns the phone's IANA time zone. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export type ConnectionType = 'offline' | 'cellular' | 'wifi';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CorePorts {
  openUserConnection(): Promise<SqlConnection>;
  openContentConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  clock: Clock;
  network: NetworkMonitor;
  deviceLanguageCode: string | null;
  /** Returns a UUID. */
  createId(): string;
}
