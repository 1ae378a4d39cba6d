import type { SqlDatabase } from '../../application/ports/database';
import type { SearchText, SearchTexts, Spelling } from '../../domain/search/types';

/** Reads the search texts that the asset build has normalised and verified. */
export class SearchRepository {
  constructor(private readonly database: SqlDatabase) {}

  async loadTexts(): Promise<SearchTexts> {
    return { plain: await this.loadText('plain'), uthmani: await this.loadText('uthmani') };
  }

  private async loadText(spelling: Spelling): Promise<SearchText> {
    const [row] = await this.database.getAll<Record<keyof SearchText, string>>(
      'SELECT letters, line_starts_json AS lineStarts, marks FROM search_text WHERE spelling = ?',
      [spelling],
    );
    return { ...row, lineStarts: JSON.parse(row.lineStarts) };
  }
}
