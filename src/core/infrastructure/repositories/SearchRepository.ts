import type { SqlDatabase } from '../../application/ports/database';

export class SearchRepository {
  constructor(private readonly database: SqlDatabase) {}
}
