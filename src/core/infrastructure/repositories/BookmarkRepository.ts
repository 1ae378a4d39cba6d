import type { SqlDatabase } from '../../application/ports/database';
import { bookmarkSchema, type Bookmark } from '../../domain/library/bookmark';
import type { LibrarySort, ListOptions } from '../../domain/library/types';
import type { AyahReference } from '../../domain/quran/types';

const SELECT_BOOKMARKS = 'SELECT id, surah, ayah, created_at AS createdAt FROM bookmark';

const ORDERS: Record<LibrarySort, string> = { date: 'created_at DESC, id DESC', mushaf: 'surah, ayah' };

export class BookmarkRepository {
  constructor(private readonly database: SqlDatabase) {}

  async listRecords({ sort, offset, limit }: ListOptions): Promise<Bookmark[]> {
    const sql = `${SELECT_BOOKMARKS} ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`;
    return bookmarkSchema.array().parse(await this.database.getAll(sql, [limit, offset]));
  }

  async countRecords(): Promise<number> {
    const [{ count }] = await this.database.getAll<{ count: number }>(
      'SELECT count(*) AS count FROM bookmark',
    );
    return count;
  }

  async findBookmark({ surah, ayah }: AyahReference): Promise<Bookmark | null> {
    const [row] = await this.database.getAll(`${SELECT_BOOKMARKS} WHERE surah = ? AND ayah = ?`, [
      surah,
      ayah,
    ]);
    return row ? bookmarkSchema.parse(row) : null;
  }

  /** Keeps the existing bookmark when the ayah already has one. */
  async addBookmark({ id, surah, ayah, createdAt }: Bookmark): Promise<void> {
    await this.database.run(
      'INSERT INTO bookmark (id, surah, ayah, created_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
      [id, surah, ayah, createdAt],
    );
  }

  /** Returns false when there was no such bookmark. */
  async deleteBookmark(id: string): Promise<boolean> {
    return (await this.database.run('DELETE FROM bookmark WHERE id = ?', [id])) > 0;
  }
}
