import type { SqlConnection, SqlDatabase } from '../../application/ports/database';
import { khatmaPlanSchema, type KhatmaPlan } from '../../domain/khatma/khatmaPlan';

const SELECT_PLANS = `
  SELECT id, start_page AS startPage, end_page AS endPage, start_date AS startDate, end_date AS endDate,
    pages_per_day AS pagesPerDay, current_page AS currentPage, last_done_date AS lastDoneDate,
    portion_start_page AS portionStartPage, status, status_date AS statusDate
  FROM khatma_plan`;

async function writePlan(connection: SqlConnection, plan: KhatmaPlan): Promise<void> {
  khatmaPlanSchema.parse(plan);
  await connection.run(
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

export class KhatmaPlanRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Lists the latest start first. Status plays no part, so a card keeps its position when it changes. */
  async listPlans(): Promise<KhatmaPlan[]> {
    return khatmaPlanSchema
      .array()
      .parse(await this.database.getAll(`${SELECT_PLANS} ORDER BY start_date DESC, id`));
  }

  /** Inserts `plan`, or replaces the plan with its id. */
  savePlan(plan: KhatmaPlan): Promise<void> {
    return writePlan(this.database, plan);
  }

  /** Applies `change` to the stored plan, so that a tap on a card that has not yet refreshed loses nothing. */
  updatePlan(id: string, change: (plan: KhatmaPlan) => KhatmaPlan): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const [row] = await transaction.getAll(`${SELECT_PLANS} WHERE id = ?`, [id]);
      if (row) await writePlan(transaction, change(khatmaPlanSchema.parse(row)));
    });
  }

  async deletePlan(id: string): Promise<void> {
    await this.database.run('DELETE FROM khatma_plan WHERE id = ?', [id]);
  }
}
