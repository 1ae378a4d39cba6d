import type { SqlDatabase } from '../../application/ports/database';
import {
  DEFAULT_MISBAHA_STATE,
  misbahaStateSchema,
  type MisbahaState,
} from '../../domain/misbaha/misbahaState';

export class MisbahaRepository {
  constructor(private readonly database: SqlDatabase) {}

  async getState(): Promise<MisbahaState> {
    const [row] = await this.database.getAll('SELECT style_id AS styleId, count, target FROM misbaha_state');
    return row ? misbahaStateSchema.parse(row) : DEFAULT_MISBAHA_STATE;
  }

  async saveState({ styleId, count, target }: MisbahaState): Promise<void> {
    await this.database.run(
      'INSERT OR REPLACE INTO misbaha_state (id, style_id, count, target) VALUES (1, ?, ?, ?)',
      [styleId, count, target],
    );
  }
}
