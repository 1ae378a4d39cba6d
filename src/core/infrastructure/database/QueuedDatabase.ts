import type { SqlConnection, SqlDatabase, SqlValue } from '../../application/ports/database';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the error of a second rollback must not hide that cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Opens its connection on first use and runs statements and transactions one at a time. Without the queue,
 * a concurrent write would join an open transaction and roll back with it.
 */
export class QueuedDatabase implements SqlDatabase {
  private connection: SqlConnection | undefined;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  open(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  execute(sql: string): Promise<void> {
    return this.enqueue((connection) => connection.execute(sql));
  }

  run(sql: string, parameters?: SqlValue[]): Promise<number> {
    return this.enqueue((connection) => connection.run(sql, parameters));
  }

  getAll<Row = unknown>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueue((connection) => connection.getAll<Row>(sql, parameters));
  }

  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueue((connection) => runInTransaction(connection, task));
  }

  private enqueue<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(async () => {
      this.connection ??= await this.openConnection();
      return task(this.connection);
    });
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
