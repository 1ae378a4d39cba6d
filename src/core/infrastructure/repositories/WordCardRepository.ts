import type { SqlDatabase } from '../../application/ports/database';

export class WordCardRepository {
  constructor(private readonly database: SqlDatabase) {}
}
