import type { KhatmaPlan } from './khatmaPlan';
import { getPageRange } from '../quran/quranIndex';
import type { AyahRange } from '../quran/types';
import { addDays, countDaysBetween, type CivilDate } from '../time/civilDate';

export interface Portion {
  firstPage: number;
  lastPage: number;
  pageCount: number;
  /** The 1-based day of the plan. */
  dayNumber: number;
  isDone: boolean;
  /** True when missed days or unread pages were spread over the remaining days. */
  isAdjusted: boolean;
}

/** A phase in which no pages are due. */
export type IdlePhase = 'upcoming' | 'overdue' | 'paused' | 'completed';
export type PlanPhase = IdlePhase | 'reading';
type PlanState = { phase: 'reading'; portion: Portion } | { phase: IdlePhase; portion: null };

/** Travel westwards can move the phone's date back by a day. The day that was already read stays current. */
export function getReadingDate({ lastDoneDate }: KhatmaPlan, today: CivilDate): CivilDate {
  return lastDoneDate === addDays(today, 1) ? lastDoneDate : today;
}

export function hasRecordToday(plan: KhatmaPlan, today: CivilDate): boolean {
  return plan.lastDoneDate === getReadingDate(plan, today);
}

/** Returns the first page that was unread when `today` began. */
export function getDayStartPage(plan: KhatmaPlan, today: CivilDate): number {
  return hasRecordToday(plan, today) ? plan.portionStartPage : plan.currentPage;
}

export function getPlanPhase(plan: KhatmaPlan, today: CivilDate): PlanPhase {
  if (plan.status !== 'active') return plan.status;
  const date = getReadingDate(plan, today);
  if (date < plan.startDate) return 'upcoming';
  return date > plan.endDate ? 'overdue' : 'reading';
}

/** Returns the page count that reaches `endPage` on `endDate`, counting `date` as a reading day. */
export function calculateDailyPageCount(
  { endPage, endDate }: Pick<KhatmaPlan, 'endPage' | 'endDate'>,
  firstPage: number,
  date: CivilDate,
): number {
  const remainingDayCount = Math.max(countDaysBetween(date, endDate) + 1, 1);
  return Math.ceil((endPage - firstPage + 1) / remainingDayCount);
}

/** Counts the days before `today` with no reading, since the plan's start, status change or last reading. */
export function countIdleDays(plan: KhatmaPlan, today: CivilDate): number {
  const firstIdleDates = [plan.startDate, plan.statusDate];
  if (plan.lastDoneDate) firstIdleDates.push(addDays(plan.lastDoneDate, 1));
  return Math.max(Math.min(...firstIdleDates.map((date) => countDaysBetween(date, today))), 0);
}

function calculatePortion(plan: KhatmaPlan, today: CivilDate): Portion {
  const date = getReadingDate(plan, today);
  const firstPage = getDayStartPage(plan, today);
  const dailyPageCount = hasRecordToday(plan, today)
    ? plan.pagesPerDay
    : calculateDailyPageCount(plan, firstPage, date);
  const lastPage = Math.min(firstPage + dailyPageCount - 1, plan.endPage);
  return {
    firstPage,
    lastPage,
    pageCount: lastPage - firstPage + 1,
    dayNumber: countDaysBetween(plan.startDate, date) + 1,
    isDone: plan.currentPage > lastPage,
    isAdjusted: countIdleDays(plan, today) > 0 || dailyPageCount > plan.pagesPerDay,
  };
}

export function getPlanState(plan: KhatmaPlan, today: CivilDate): PlanState {
  const phase = getPlanPhase(plan, today);
  return phase === 'reading' ? { phase, portion: calculatePortion(plan, today) } : { phase, portion: null };
}

/** Returns the pages due on `today`, or null unless the plan's phase is `reading`. */
export function getPortion(plan: KhatmaPlan, today: CivilDate): Portion | null {
  return getPlanState(plan, today).portion;
}

export function getPortionAyahs({ firstPage, lastPage }: Portion): AyahRange {
  return { from: getPageRange(firstPage).from, to: getPageRange(lastPage).to };
}
