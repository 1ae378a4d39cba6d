import type { SqlDatabase } from '../../application/ports/database';

export class DhikrProgressRepository {
  constructor(private readonly database: SqlDatabase) {}
}
