import type { SqlDatabase } from '../../application/ports/database';
import type { IndexedAyah } from '../../domain/recitation/similarAyah';

/** Answers whether heard words occur anywhere in the Quran. */
export class RecitationIndexRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns the key of every word of the Quran. */
  async getVocabulary(): Promise<ReadonlySet<string>> {
    const [{ keys }] = await this.database.getAll<{ keys: string }>('SELECT keys FROM recitation_vocabulary');
    return new Set(keys.split(' '));
  }

  listAyahsWithPhrases = (phrases: string[]): Promise<IndexedAyah[]> =>
    this.database.getAll<IndexedAyah>(
      `SELECT DISTINCT ayah_id AS ayahId, text
       FROM json_each(?) AS phrase CROSS JOIN recitation_ayah WHERE instr(text, phrase.value) > 0`,
      [JSON.stringify(phrases)],
    );
}
