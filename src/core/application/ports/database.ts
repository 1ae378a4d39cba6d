export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row = unknown>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlConnection {
  /** Resolves when the database is usable. A call after a failure tries again. */
  open(): Promise<void>;
  /** `task` must use only `transaction`: a call on the database itself would wait for `task` forever. */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version is ${storedVersion}, but this release supports at most ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
