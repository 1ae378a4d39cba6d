import type { SqlDatabase } from '../../application/ports/database';

export class BackupRepository {
  constructor(private readonly database: SqlDatabase) {}
}
