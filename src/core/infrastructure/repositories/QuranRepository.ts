import type { SqlDatabase } from '../../application/ports/database';
import type { PageContent } from '../../domain/mushaf/types';
import { getAyahId } from '../../domain/quran/quranIndex';
import { splitWords } from '../../domain/quran/splitWords';
import type { Ayah, AyahRange, AyahReference } from '../../domain/quran/types';

type AyahRow = Omit<Ayah, 'words' | 'textPlain' | 'plainWords'> & { plainWords: string };

const SELECT_AYAHS = `
  SELECT id, surah, ayah, page, juz, text_uthmani AS textUthmani, plain_words AS plainWords FROM ayah`;

function createAyah(row: AyahRow): Ayah {
  const plainWords = row.plainWords.split('|');
  return { ...row, words: splitWords(row.textUthmani), plainWords, textPlain: plainWords.join(' ') };
}

/** Reads the Quran text and page layout. The asset build has already verified both. */
export class QuranRepository {
  constructor(private readonly database: SqlDatabase) {}

  async getPage(page: number): Promise<PageContent> {
    const [row] = await this.database.getAll<{ lines: string; firstGlyphWidthEm: number; ayahs: string }>(
      `SELECT lines_json AS lines, first_glyph_width_em AS firstGlyphWidthEm,
         (SELECT json_group_array(json_object('surah', surah, 'ayah', ayah, 'textUthmani', text_uthmani))
          FROM (SELECT * FROM ayah WHERE ayah.page = page.number ORDER BY id)) AS ayahs
       FROM page WHERE number = ?`,
      [page],
    );
    return {
      page,
      lines: JSON.parse(row.lines),
      firstGlyphWidthEm: row.firstGlyphWidthEm,
      ayahs: JSON.parse(row.ayahs),
    };
  }

  async getAyah(reference: AyahReference): Promise<Ayah> {
    const [ayah] = await this.listAyahs([reference]);
    return ayah;
  }

  /** Returns one ayah per entry of `references`, in the same order, with one query. */
  async listAyahs(references: readonly AyahReference[]): Promise<Ayah[]> {
    const ids = references.map(getAyahId);
    const rows = await this.database.getAll<AyahRow>(
      `${SELECT_AYAHS} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.map((id) => createAyah(rowsById.get(id)!));
  }

  async listAyahsInRange({ from, to }: AyahRange): Promise<Ayah[]> {
    const rows = await this.database.getAll<AyahRow>(`${SELECT_AYAHS} WHERE id BETWEEN ? AND ? ORDER BY id`, [
      getAyahId(from),
      getAyahId(to),
    ]);
    return rows.map(createAyah);
  }
}
