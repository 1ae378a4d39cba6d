import type { SqlDatabase } from '../../application/ports/database';
import type { DailySection, Dhikr, HisnChapter, SectionKey } from '../../domain/adhkar/hisn';
import type { SearchableDhikr } from '../../domain/adhkar/searchHisn';

/** Reads Hisn al-Muslim, which the asset build has already corrected and verified. */
export class HisnRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** One JSON value crosses the native boundary faster than 132 rows do. */
  async listChapters(): Promise<HisnChapter[]> {
    const [{ json }] = await this.database.getAll<{ json: string }>(
      'SELECT json_group_array(json(chapter_json)) AS json FROM (SELECT * FROM hisn_chapter ORDER BY number)',
    );
    return JSON.parse(json);
  }

  listSectionAdhkar(section: SectionKey): Promise<Dhikr[]> {
    return this.selectAdhkar('section = ?', String(section));
  }

  /** Returns the adhkar in book order, and skips an id that this release does not have. */
  listAdhkar(ids: readonly string[]): Promise<Dhikr[]> {
    return this.selectAdhkar('id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
  }

  /** Reads no text, so that Home stays cheap. */
  async countSectionAdhkar(section: DailySection): Promise<number> {
    const [{ dhikrCount }] = await this.database.getAll<{ dhikrCount: number }>(
      'SELECT count(*) AS dhikrCount FROM hisn_dhikr WHERE section = ?',
      [section],
    );
    return dhikrCount;
  }

  async listSearchableAdhkar(): Promise<SearchableDhikr[]> {
    const rows = await this.database.getAll<{ json: string; searchText: string }>(
      'SELECT dhikr_json AS json, search_text AS searchText FROM hisn_dhikr ORDER BY position',
    );
    return rows.map(({ json, searchText }) => ({ dhikr: JSON.parse(json), searchText }));
  }

  private async selectAdhkar(condition: string, parameter: string): Promise<Dhikr[]> {
    const rows = await this.database.getAll<{ json: string }>(
      `SELECT dhikr_json AS json FROM hisn_dhikr WHERE ${condition} ORDER BY position`,
      [parameter],
    );
    return rows.map(({ json }) => JSON.parse(json));
  }
}
