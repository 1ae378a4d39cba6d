import type { SqlDatabase } from '../../application/ports/database';
import { dhikrProgressSchema, type DhikrProgress } from '../../domain/adhkar/dhikrProgress';
import { getDhikrIdPrefix, type Dhikr, type SectionKey } from '../../domain/adhkar/hisn';
import type { CivilDate } from '../../domain/time/civilDate';

type CountedDhikr = Pick<Dhikr, 'id' | 'target'>;

export class DhikrProgressRepository {
  constructor(private readonly database: SqlDatabase) {}

  async listProgress(): Promise<DhikrProgress[]> {
    const rows = await this.database.getAll<{ favourite: number }>(
      'SELECT dhikr_id AS dhikrId, count, target, favourite, day FROM dhikr_progress ORDER BY dhikr_id',
    );
    return dhikrProgressSchema.array().parse(rows.map((row) => ({ ...row, favourite: row.favourite === 1 })));
  }

  /**
   * Adds one tap in a single statement, so that rapid taps cannot overwrite each other. Returns the new count,
   * or null when the target was already reached on `today`.
   */
  async incrementCount({ id, target }: CountedDhikr, today: CivilDate): Promise<number | null> {
    const rows = await this.database.getAll<{ count: number }>(
      `INSERT INTO dhikr_progress (dhikr_id, count, target, favourite, day) VALUES (?, 1, ?, 0, ?)
       ON CONFLICT (dhikr_id) DO UPDATE
         SET count = iif(day = excluded.day, count + 1, 1), target = excluded.target, day = excluded.day
         WHERE day <> excluded.day OR count < excluded.target
       RETURNING count`,
      [id, target, today],
    );
    return rows[0]?.count ?? null;
  }

  async setFavourite({ id, target }: CountedDhikr, isFavourite: boolean, today: CivilDate): Promise<void> {
    await this.database.run(
      `INSERT INTO dhikr_progress (dhikr_id, count, target, favourite, day) VALUES (?, 0, ?, ?, ?)
       ON CONFLICT (dhikr_id) DO UPDATE SET favourite = excluded.favourite`,
      [id, target, Number(isFavourite), today],
    );
  }

  async resetSection(section: SectionKey): Promise<void> {
    await this.database.run('UPDATE dhikr_progress SET count = 0 WHERE instr(dhikr_id, ?) = 1', [
      getDhikrIdPrefix(section),
    ]);
  }
}
