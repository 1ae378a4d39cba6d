import type { SqlDatabase } from '../../application/ports/database';

export class RibbonRepository {
  constructor(private readonly database: SqlDatabase) {}
}
