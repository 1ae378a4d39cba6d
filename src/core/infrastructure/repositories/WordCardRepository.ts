import type { SqlDatabase } from '../../application/ports/database';
import type { CivilDate } from '../../domain/time/civilDate';
import { wordCardSchema, type WordCard } from '../../domain/words/wordCard';

const SELECT_CARDS = `
  SELECT id, surah, ayah, word_index AS wordIndex, ease, interval_days AS intervalDays, due_date AS dueDate, lapses
  FROM word_card ORDER BY due_date, surah, ayah, word_index`;

export interface CardCounts {
  totalCount: number;
  dueCount: number;
}

export class WordCardRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Lists every card by due date, then in Mushaf order. */
  async listCards(): Promise<WordCard[]> {
    return wordCardSchema.array().parse(await this.database.getAll(SELECT_CARDS));
  }

  /** Returns the card with the earliest due date, which may be in the future. */
  async findNextCard(): Promise<WordCard | null> {
    const [row] = await this.database.getAll(`${SELECT_CARDS} LIMIT 1`);
    return row ? wordCardSchema.parse(row) : null;
  }

  async countCards(today: CivilDate): Promise<CardCounts> {
    const [counts] = await this.database.getAll<CardCounts>(
      `SELECT (SELECT count(*) FROM word_card) AS totalCount,
         (SELECT count(*) FROM word_card WHERE due_date <= ?) AS dueCount`,
      [today],
    );
    return counts;
  }

  /** A word that already has a card takes the new interval and due date, and keeps its id, ease and lapses. */
  async addCards(cards: readonly WordCard[]): Promise<void> {
    // SQLite needs a WHERE clause to distinguish ON CONFLICT from a join constraint.
    await this.database.run(
      `INSERT INTO word_card (id, surah, ayah, word_index, ease, interval_days, due_date, lapses)
       SELECT value ->> 'id', value ->> 'surah', value ->> 'ayah', value ->> 'wordIndex', value ->> 'ease',
         value ->> 'intervalDays', value ->> 'dueDate', value ->> 'lapses'
       FROM json_each(?) WHERE true
       ON CONFLICT (surah, ayah, word_index)
       DO UPDATE SET interval_days = excluded.interval_days, due_date = excluded.due_date`,
      [JSON.stringify(cards)],
    );
  }

  async updateSchedule({ id, ease, intervalDays, dueDate, lapses }: WordCard): Promise<void> {
    await this.database.run(
      'UPDATE word_card SET ease = ?, interval_days = ?, due_date = ?, lapses = ? WHERE id = ?',
      [ease, intervalDays, dueDate, lapses, id],
    );
  }

  /** Returns false when no card has `id`. */
  async deleteCard(id: string): Promise<boolean> {
    return (await this.database.run('DELETE FROM word_card WHERE id = ?', [id])) > 0;
  }
}
