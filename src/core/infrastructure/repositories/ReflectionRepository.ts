import type { SqlDatabase } from '../../application/ports/database';

export class ReflectionRepository {
  constructor(private readonly database: SqlDatabase) {}
}
