import type { SqlDatabase } from '../../application/ports/database';
import { ribbonSchema, type Ribbon, type RibbonKind } from '../../domain/library/ribbon';

export class RibbonRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns only the ribbons that are placed. */
  async listRibbons(): Promise<Ribbon[]> {
    const rows = await this.database.getAll(
      'SELECT kind, page, updated_at AS updatedAt FROM ribbon ORDER BY kind',
    );
    return ribbonSchema.array().parse(rows);
  }

  async saveRibbon({ kind, page, updatedAt }: Ribbon): Promise<void> {
    await this.database.run('REPLACE INTO ribbon (kind, page, updated_at) VALUES (?, ?, ?)', [
      kind,
      page,
      updatedAt,
    ]);
  }

  /** Returns false when the ribbon was not placed. */
  async deleteRibbon(kind: RibbonKind): Promise<boolean> {
    return (await this.database.run('DELETE FROM ribbon WHERE kind = ?', [kind])) > 0;
  }
}
