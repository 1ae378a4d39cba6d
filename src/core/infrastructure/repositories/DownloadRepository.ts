import type { SqlDatabase } from '../../application/ports/database';

export class DownloadRepository {
  constructor(private readonly database: SqlDatabase) {}
}
