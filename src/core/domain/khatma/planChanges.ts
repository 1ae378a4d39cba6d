import { countPlanDays, countPlanPages, countUnreadPages, type KhatmaPlan } from './khatmaPlan';
import {
  calculateDailyPageCount,
  countIdleDays,
  getDayStartPage,
  getPortion,
  getReadingDate,
  hasRecordToday,
} from './portion';
import { PAGE_COUNT } from '../quran/constants';
import { addDays, type CivilDate } from '../time/civilDate';

export type PlanSchedule = Pick<KhatmaPlan, 'startPage' | 'startDate' | 'endDate'>;

export function createPlan(id: string, schedule: PlanSchedule, today: CivilDate): KhatmaPlan {
  const { startPage, startDate, endDate } = schedule;
  return {
    id,
    startPage,
    endPage: PAGE_COUNT,
    startDate,
    endDate,
    pagesPerDay: calculateDailyPageCount({ endPage: PAGE_COUNT, endDate }, startPage, startDate),
    currentPage: startPage,
    lastDoneDate: null,
    portionStartPage: startPage,
    status: 'active',
    statusDate: today,
  };
}

/**
 * Records that every page up to `lastReadPage` is read, and fixes today's portion. A page before that
 * portion corrects an earlier record, so the portion then starts after it.
 */
export function recordReading(plan: KhatmaPlan, lastReadPage: number, today: CivilDate): KhatmaPlan {
  const date = getReadingDate(plan, today);
  const currentPage = lastReadPage + 1;
  const portionStartPage = Math.min(getDayStartPage(plan, today), currentPage);
  const isPortionFixed = hasRecordToday(plan, today) && portionStartPage === plan.portionStartPage;
  const isCompleted = lastReadPage === plan.endPage;
  return {
    ...plan,
    currentPage,
    portionStartPage,
    pagesPerDay: isPortionFixed ? plan.pagesPerDay : calculateDailyPageCount(plan, portionStartPage, date),
    lastDoneDate: date,
    status: isCompleted ? 'completed' : 'active',
    statusDate: isCompleted ? date : plan.statusDate,
  };
}

export function countPagesReadToday(plan: KhatmaPlan, today: CivilDate): number {
  return plan.currentPage - getDayStartPage(plan, today);
}

export function undoTodayReading(plan: KhatmaPlan, today: CivilDate): KhatmaPlan {
  return recordReading(plan, getDayStartPage(plan, today) - 1, today);
}

export function pausePlan(plan: KhatmaPlan, today: CivilDate): KhatmaPlan {
  return plan.status === 'active' ? { ...plan, status: 'paused', statusDate: today } : plan;
}

/** Moves the end date by the paused days, so that a pause never lengthens the portions. */
export function resumePlan(plan: KhatmaPlan, today: CivilDate): KhatmaPlan {
  if (plan.status !== 'paused') return plan;
  const endDate = addDays(plan.endDate, countIdleDays(plan, today));
  return { ...plan, endDate, status: 'active', statusDate: today };
}

/** Returns the first day on which the plan can still be read, which is its earliest valid end date. */
export function getEarliestEndDate(plan: KhatmaPlan, today: CivilDate): CivilDate {
  const date = getReadingDate(plan, today);
  return date < plan.startDate ? plan.startDate : date;
}

/** A portion that is already done today keeps its pages. */
export function changeEndDate(plan: KhatmaPlan, endDate: CivilDate, today: CivilDate): KhatmaPlan {
  const changedPlan = { ...plan, endDate, statusDate: today };
  if (getPortion(plan, today)?.isDone) return changedPlan;

  const firstPage = getDayStartPage(plan, today);
  const pagesPerDay = calculateDailyPageCount(changedPlan, firstPage, getEarliestEndDate(plan, today));
  return { ...changedPlan, pagesPerDay };
}

/** Returns the end date that finishes the unread pages at the plan's average pace. */
export function suggestEndDate(plan: KhatmaPlan, today: CivilDate): CivilDate {
  const averagePageCount = Math.ceil(countPlanPages(plan) / countPlanDays(plan));
  return addDays(getEarliestEndDate(plan, today), Math.ceil(countUnreadPages(plan) / averagePageCount) - 1);
}

/** Starts the same pages over the same number of days, from `today`. */
export function restartPlan(plan: KhatmaPlan, today: CivilDate): KhatmaPlan {
  const endDate = addDays(today, countPlanDays(plan) - 1);
  return createPlan(plan.id, { startPage: plan.startPage, startDate: today, endDate }, today);
}
