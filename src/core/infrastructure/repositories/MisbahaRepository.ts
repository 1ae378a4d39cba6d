import type { SqlDatabase } from '../../application/ports/database';

export class MisbahaRepository {
  constructor(private readonly database: SqlDatabase) {}
}
