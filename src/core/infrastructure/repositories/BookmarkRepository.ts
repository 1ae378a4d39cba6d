import type { SqlDatabase } from '../../application/ports/database';
import { bookmarkSchema, type Bookmark } from '../../domain/library/bookmark';
import type { AyahReference } from '../../domain/quran/types';

const SELECT_BOOKMARKS = 'SELECT id, surah, ayah, created_at AS createdAt FROM bookmark';

export class BookmarkRepository {
  constructor(private readonly database: SqlDatabase) {}

  async listBookmarks(): Promise<Bookmark[]> {
    return bookmarkSchema
      .array()
      .parse(await this.database.getAll(`${SELECT_BOOKMARKS} ORDER BY created_at DESC`));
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

  async deleteBookmark(id: string): Promise<void> {
    await this.database.run('DELETE FROM bookmark WHERE id = ?', [id]);
  }
}
