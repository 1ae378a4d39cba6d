import type { SqlDatabase } from '../../application/ports/database';

export class PrayerSettingsRepository {
  constructor(private readonly database: SqlDatabase) {}
}
