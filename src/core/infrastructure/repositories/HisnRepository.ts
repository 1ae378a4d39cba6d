import type { SqlDatabase } from '../../application/ports/database';

export class HisnRepository {
  constructor(private readonly database: SqlDatabase) {}
}
