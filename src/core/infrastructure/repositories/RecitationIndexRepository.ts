import type { SqlDatabase } from '../../application/ports/database';

export class RecitationIndexRepository {
  constructor(private readonly database: SqlDatabase) {}
}
