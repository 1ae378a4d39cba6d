import type { Ports } from '../application/ports';
import { PreferencesStore } from '../application/PreferencesStore';
import { createDatabases } from './database/createDatabases';
import { createRepositories, type Repositories } from './repositories/createRepositories';
import { createDefaultPreferences } from '../domain/preferences/preferences';

export interface Services extends Ports {
  repositories: Repositories;
  preferences: PreferencesStore;
  /** Opens and migrates both databases. Repositories also do so on first use. */
  openDatabases(): Promise<void>;
}

/** Performs no I/O, so that a background task can call it at module scope. */
export function createServices(ports: Ports): Services {
  const databases = createDatabases(ports);
  return {
    ...ports,
    repositories: createRepositories(databases),
    preferences: new PreferencesStore(
      ports.keyValueStore,
      createDefaultPreferences(ports.deviceLanguageCode),
    ),
    async openDatabases() {
      await databases.user.open();
      await databases.content.open();
    },
  };
}
