import type { SqlDatabase } from '../../application/ports/database';
import { readingPositionSchema, type ReadingPosition } from '../../domain/mushaf/readingPosition';

export class ReadingPositionRepository {
  constructor(private readonly database: SqlDatabase) {}

  async getPosition(): Promise<ReadingPosition | null> {
    const [row] = await this.database.getAll('SELECT page, updated_at AS updatedAt FROM reading_position');
    return row ? readingPositionSchema.parse(row) : null;
  }

  async savePosition({ page, updatedAt }: ReadingPosition): Promise<void> {
    await this.database.run(
      'INSERT OR REPLACE INTO reading_position (id, page, updated_at) VALUES (1, ?, ?)',
      [page, updatedAt],
    );
  }
}
