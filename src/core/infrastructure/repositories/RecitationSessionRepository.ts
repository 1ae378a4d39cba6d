import type { SqlDatabase } from '../../application/ports/database';
import { recitationSessionSchema, type RecitationSession } from '../../domain/recitation/recitationSession';

export class RecitationSessionRepository {
  constructor(private readonly database: SqlDatabase) {}

  async listRecentSessions(limit: number): Promise<RecitationSession[]> {
    const rows = await this.database.getAll(
      `SELECT id, from_surah AS fromSurah, from_ayah AS fromAyah, to_surah AS toSurah, to_ayah AS toAyah,
         started_at AS startedAt, correct, mistakes, skipped, extra
       FROM recitation_session ORDER BY started_at DESC, rowid DESC LIMIT ?`,
      [limit],
    );
    return recitationSessionSchema.array().parse(rows);
  }

  /** Saving a session again updates its counts. */
  async saveSession(session: RecitationSession): Promise<void> {
    const { id, fromSurah, fromAyah, toSurah, toAyah, startedAt, correct, mistakes, skipped, extra } =
      session;
    await this.database.run(
      `INSERT INTO recitation_session
         (id, from_surah, from_ayah, to_surah, to_ayah, started_at, correct, mistakes, skipped, extra)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         correct = excluded.correct, mistakes = excluded.mistakes, skipped = excluded.skipped, extra = excluded.extra`,
      [id, fromSurah, fromAyah, toSurah, toAyah, startedAt, correct, mistakes, skipped, extra],
    );
  }
}
