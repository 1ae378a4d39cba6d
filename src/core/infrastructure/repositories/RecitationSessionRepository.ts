import type { SqlDatabase } from '../../application/ports/database';

export class RecitationSessionRepository {
  constructor(private readonly database: SqlDatabase) {}
}
