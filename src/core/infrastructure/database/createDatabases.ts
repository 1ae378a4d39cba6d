import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { QueuedDatabase } from './QueuedDatabase';
import type { CorePorts } from '../../application/ports/core';
import type { SqlDatabase } from '../../application/ports/database';

export interface Databases {
  user: SqlDatabase;
  content: SqlDatabase;
}

export function createDatabases(
  ports: Pick<CorePorts, 'openUserConnection' | 'openContentConnection'>,
): Databases {
  return {
    user: new QueuedDatabase(async () => {
      const connection = await ports.openUserConnection();
      await migrateDatabase(connection, MIGRATIONS);
      return connection;
    }),
    content: new QueuedDatabase(() => ports.openContentConnection()),
  };
}
