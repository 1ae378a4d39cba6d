import type { SqlDatabase, SqlValue } from '../../application/ports/database';
import { reflectionSchema, type Reflection } from '../../domain/library/reflection';
import type { LibrarySort, ListOptions } from '../../domain/library/types';
import type { AyahReference } from '../../domain/quran/types';

const SELECT_REFLECTIONS = `
  SELECT id, surah, ayah, body, created_at AS createdAt, updated_at AS updatedAt FROM reflection`;

const NEWEST_FIRST = 'updated_at DESC, id DESC';
const ORDERS: Record<LibrarySort, string> = { date: NEWEST_FIRST, mushaf: `surah, ayah, ${NEWEST_FIRST}` };

export class ReflectionRepository {
  constructor(private readonly database: SqlDatabase) {}

  listRecords({ sort, offset, limit }: ListOptions): Promise<Reflection[]> {
    return this.selectReflections(`ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`, [limit, offset]);
  }

  async countRecords(): Promise<number> {
    const [{ count }] = await this.database.getAll<{ count: number }>(
      'SELECT count(*) AS count FROM reflection',
    );
    return count;
  }

  async findReflection(id: string): Promise<Reflection | null> {
    const [reflection] = await this.selectReflections('WHERE id = ?', [id]);
    return reflection ?? null;
  }

  async findLatestReflection({ surah, ayah }: AyahReference): Promise<Reflection | null> {
    const clauses = `WHERE surah = ? AND ayah = ? ORDER BY ${NEWEST_FIRST} LIMIT 1`;
    const [reflection] = await this.selectReflections(clauses, [surah, ayah]);
    return reflection ?? null;
  }

  async saveReflection({ id, surah, ayah, body, createdAt, updatedAt }: Reflection): Promise<void> {
    await this.database.run(
      `INSERT INTO reflection (id, surah, ayah, body, created_at, updated_at) VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET body = excluded.body, updated_at = excluded.updated_at`,
      [id, surah, ayah, body, createdAt, updatedAt],
    );
  }

  /** Returns false when there was no such reflection. */
  async deleteReflection(id: string): Promise<boolean> {
    return (await this.database.run('DELETE FROM reflection WHERE id = ?', [id])) > 0;
  }

  private async selectReflections(clauses: string, parameters: SqlValue[]): Promise<Reflection[]> {
    return reflectionSchema
      .array()
      .parse(await this.database.getAll(`${SELECT_REFLECTIONS} ${clauses}`, parameters));
  }
}
