import { runInTransaction } from './QueuedDatabase';
import { NewerDatabaseError, type SqlConnection } from '../../application/ports/database';

/** Applies each pending migration in its own transaction. Entry `n` of `migrations` produces version `n + 1`. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(connection, async (transaction) => {
      await transaction.execute(migrations[version - 1]);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
