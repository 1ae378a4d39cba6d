import type { SqlDatabase } from '../../application/ports/database';

export class KhatmaPlanRepository {
  constructor(private readonly database: SqlDatabase) {}
}
