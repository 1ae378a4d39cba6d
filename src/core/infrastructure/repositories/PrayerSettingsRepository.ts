import type { SqlConnection, SqlDatabase } from '../../application/ports/database';
import { prayerSettingsSchema, type PrayerSettings } from '../../domain/prayer/prayerSettings';

/** An invalid record counts as no location, so that choosing one replaces it. */
async function readSettings(connection: SqlConnection): Promise<PrayerSettings | null> {
  const [row] = await connection.getAll<{ json: string }>(
    'SELECT settings_json AS json FROM prayer_settings',
  );
  if (!row) return null;
  return prayerSettingsSchema.safeParse(JSON.parse(row.json)).data ?? null;
}

async function writeSettings(connection: SqlConnection, settings: PrayerSettings): Promise<void> {
  await connection.run('INSERT OR REPLACE INTO prayer_settings (id, settings_json) VALUES (1, ?)', [
    JSON.stringify(prayerSettingsSchema.parse(settings)),
  ]);
}

export class PrayerSettingsRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns null until the user has set a location. */
  getSettings(): Promise<PrayerSettings | null> {
    return readSettings(this.database);
  }

  saveSettings(settings: PrayerSettings): Promise<void> {
    return writeSettings(this.database, settings);
  }

  /** Reads and writes in one transaction, so that quick successive changes all apply. Null writes nothing. */
  updateSettings(update: (settings: PrayerSettings | null) => PrayerSettings | null): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const settings = update(await readSettings(transaction));
      if (settings) await writeSettings(transaction, settings);
    });
  }
}
