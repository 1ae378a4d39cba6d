import type { KhatmaPlan } from './khatmaPlan';
import { getPlanPhase, getPortion, type PlanPhase } from './portion';
import type { CivilDate } from '../time/civilDate';

const PHASE_PRIORITY: PlanPhase[] = ['reading', 'overdue', 'upcoming', 'paused', 'completed'];

/** Returns the one plan that Home and the widget show. A portion that is still unread comes first. */
export function selectFeaturedPlan(plans: readonly KhatmaPlan[], today: CivilDate): KhatmaPlan | null {
  const candidates = [
    plans.find((plan) => getPortion(plan, today)?.isDone === false),
    ...PHASE_PRIORITY.map((phase) => plans.find((plan) => getPlanPhase(plan, today) === phase)),
  ];
  return candidates.find(Boolean) ?? null;
}
