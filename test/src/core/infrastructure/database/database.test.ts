import { openMemoryConnection } from '@/scripts/node/nodeSqlite';
import { NewerDatabaseError } from '@/src/core/application/ports/database';
import { migrateDatabase } from '@/src/core/infrastructure/database/migrateDatabase';
import { QueuedDatabase } from '@/src/core/infrastructure/database/QueuedDatabase';

const CREATE_NOTE = 'CREATE TABLE note (body TEXT)';

describe('migrateDatabase', () => {
  it('applies only the pending migrations and keeps stored rows', async () => {
    const connection = openMemoryConnection();
    await migrateDatabase(connection, [CREATE_NOTE]);
    await connection.run('INSERT INTO note VALUES (?)', ['kept']);
    await migrateDatabase(connection, [CREATE_NOTE, 'ALTER TABLE note ADD COLUMN page INTEGER DEFAULT 1']);
    expect(await connection.getAll('SELECT * FROM note')).toEqual([{ body: 'kept', page: 1 }]);
  });

  it('rolls back a migration that fails midway', async () => {
    const connection = openMemoryConnection();
    await expect(
      migrateDatabase(connection, [CREATE_NOTE, 'DROP TABLE note; SELECT * FROM missing']),
    ).rejects.toThrow('missing');
    expect(
      await connection.getAll('SELECT name, user_version FROM sqlite_schema, pragma_user_version'),
    ).toEqual([{ name: 'note', user_version: 1 }]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = openMemoryConnection();
    await connection.execute('PRAGMA user_version = 2');
    await expect(migrateDatabase(connection, [CREATE_NOTE])).rejects.toBeInstanceOf(NewerDatabaseError);
  });
});

describe('QueuedDatabase', () => {
  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = new QueuedDatabase(async () => openMemoryConnection());
    await database.execute(CREATE_NOTE);
    const transaction = database.runTransaction(async (connection) => {
      await connection.run("INSERT INTO note VALUES ('rolled back')");
      throw new Error('injected failure');
    });
    await Promise.allSettled([transaction, database.run("INSERT INTO note VALUES ('kept')")]);
    expect(await database.getAll('SELECT body FROM note')).toEqual([{ body: 'kept' }]);
  });
});
