import { createDatabases } from '@/src/core/infrastructure/database/createDatabases';
import {
  createRepositories,
  type Repositories,
} from '@/src/core/infrastructure/repositories/createRepositories';

import { openContentCopy, openMemoryConnection } from './nodeSqlite';

/** Returns the app's repositories over the real content database and an empty, migrated user database. */
export function createNodeRepositories(userConnection = openMemoryConnection()): Repositories {
  return createRepositories(
    createDatabases({
      openUserConnection: async () => userConnection,
      openContentConnection: async () => openContentCopy(),
    }),
  );
}
