import type { SqlDatabase } from '../../application/ports/database';
import { khatmaPlanSchema, type KhatmaPlan } from '../../domain/khatma/khatmaPlan';

export class KhatmaPlanRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Lists plans by start date. Status plays no part, so a card keeps its position when it changes. */
  async listPlans(): Promise<KhatmaPlan[]> {
    const rows = await this.database.getAll(
      `SELECT id, start_page AS startPage, end_page AS endPage, start_date AS startDate, end_date AS endDate,
         pages_per_day AS pagesPerDay, current_page AS currentPage, last_done_date AS lastDoneDate,
         portion_start_page AS portionStartPage, status, status_date AS statusDate
       FROM khatma_plan ORDER BY start_date DESC, end_date, id`,
    );
    return khatmaPlanSchema.array().parse(rows);
  }

  /** Inserts `plan`, or replaces the plan with its id. */
  async savePlan(plan: KhatmaPlan): Promise<void> {
    khatmaPlanSchema.parse(plan);
    await this.database.run(
      `INSERT OR REPLACE INTO khatma_plan (id, start_page, end_page, start_date, end_date, pages_per_day,
         current_page, last_done_date, portion_start_page, status, status_date)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        plan.id,
        plan.startPage,
        plan.endPage,
        plan.startDate,
        plan.endDate,
        plan.pagesPerDay,
        plan.currentPage,
        plan.lastDoneDate,
        plan.portionStartPage,
        plan.status,
        plan.statusDate,
      ],
    );
  }

  async deletePlan(id: string): Promise<void> {
    await this.database.run('DELETE FROM khatma_plan WHERE id = ?', [id]);
  }
}
