import type { SqlDatabase } from '../../application/ports/database';

export class CityRepository {
  constructor(private readonly database: SqlDatabase) {}
}
