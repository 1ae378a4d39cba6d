import type { SqlConnection, SqlDatabase } from '../../application/ports/database';
import { librarySchema, type Library, type RecordCounts } from '../../domain/backup/library';
import { BACKUP_TABLES, getColumnName, type LibraryTable, type Row } from '../backup/libraryTables';

function selectRows(connection: SqlConnection, { name, fields }: LibraryTable): Promise<Row[]> {
  const columns = fields.map((field) => `${getColumnName(field)} AS ${field}`);
  return connection.getAll<Row>(`SELECT ${columns.join(', ')} FROM ${name} ORDER BY rowid`);
}

/** Binds all rows as one JSON parameter, because each statement costs three native round trips. */
async function replaceRows(
  connection: SqlConnection,
  { name, fields }: LibraryTable,
  rows: Row[],
): Promise<void> {
  const values = fields.map((_, index) => `value ->> ${index}`);
  const tuples = rows.map((row) => fields.map((field) => row[field]));
  await connection.run(`DELETE FROM ${name}`);
  await connection.run(
    `INSERT INTO ${name} (${fields.map(getColumnName).join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(tuples)],
  );
}

export class BackupRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Reads in one transaction, so that the result is a consistent snapshot. */
  readLibrary(): Promise<Library> {
    return this.database.runTransaction(async (transaction) => {
      const library: Row = {};
      for (const [key, table] of Object.entries(BACKUP_TABLES)) {
        library[key] = table.convertFromRows(await selectRows(transaction, table));
      }
      return librarySchema.parse(library);
    });
  }

  /** Validates no record, so that a library with an invalid record can still be replaced. */
  async countRecords(): Promise<RecordCounts> {
    const [counts] = await this.database.getAll<RecordCounts>(
      `SELECT (SELECT count(*) FROM bookmark) AS bookmarks,
         (SELECT count(*) FROM reflection) AS reflections,
         (SELECT count(*) FROM ribbon) AS ribbons,
         (SELECT count(*) FROM khatma_plan) AS khatmaPlans,
         (SELECT count(*) FROM word_card) AS wordCards,
         (SELECT count(*) FROM recitation_session) AS recitationSessions,
         (SELECT count(*) FROM dhikr_progress WHERE favourite) AS favourites`,
    );
    return counts;
  }

  /** Replaces everything in one transaction. A rejection of `beforeCommit` rolls it back. */
  replaceLibrary(library: Library, beforeCommit?: () => Promise<void>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      for (const table of Object.values(BACKUP_TABLES)) {
        await replaceRows(transaction, table, table.convertToRows(library));
      }
      await beforeCommit?.();
    });
  }
}
