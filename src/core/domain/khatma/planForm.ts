import { countPlanDays } from './khatmaPlan';
import type { PlanSchedule } from './planChanges';
import { PAGE_COUNT } from '../quran/constants';
import { parseInteger } from '../text/normalizeText';
import { addDays, type CivilDate } from '../time/civilDate';

/** Five years: well above the 604 days of one page a day. */
const MAX_PLAN_DAY_COUNT = 1826;
/** Leaves room for the spaces and bidi marks that come with a pasted number. */
export const MAX_PAGE_INPUT_LENGTH = 12;

export interface PlanForm {
  startDate: CivilDate;
  startPageText: string;
  goal: 'endDate' | 'pagesPerDay';
  endDate: CivilDate;
  pagesPerDayText: string;
}

export type EndDateError = 'endDateTooEarly' | 'endDateTooLate';

export interface PlanFormErrors {
  startDate?: 'startDateInPast';
  startPage?: 'pageOutOfRange';
  endDate?: EndDateError;
  pagesPerDay?: 'pageCountOutOfRange';
}

/** Parses a typed page number or page count. Returns null outside `minimum` to 604. */
export function parsePageNumber(text: string, minimum = 1): number | null {
  const value = parseInteger(text);
  return value !== null && value >= minimum && value <= PAGE_COUNT ? value : null;
}

export function validateEndDate(endDate: CivilDate, earliestDate: CivilDate): EndDateError | undefined {
  const dayCount = countPlanDays({ startDate: earliestDate, endDate });
  if (dayCount < 1) return 'endDateTooEarly';
  return dayCount > MAX_PLAN_DAY_COUNT ? 'endDateTooLate' : undefined;
}

/** `schedule` is null when any field has an error. The field of the goal that is not chosen is ignored. */
export function parsePlanForm(
  form: PlanForm,
  today: CivilDate,
): { schedule: PlanSchedule | null; errors: PlanFormErrors } {
  const { startDate, goal } = form;
  const startPage = parsePageNumber(form.startPageText);
  const pagesPerDay = goal === 'pagesPerDay' ? parsePageNumber(form.pagesPerDayText) : undefined;
  const errors: PlanFormErrors = {
    startDate: startDate < today ? 'startDateInPast' : undefined,
    startPage: startPage === null ? 'pageOutOfRange' : undefined,
    endDate: goal === 'endDate' ? validateEndDate(form.endDate, startDate) : undefined,
    pagesPerDay: pagesPerDay === null ? 'pageCountOutOfRange' : undefined,
  };
  if (startPage === null || Object.values(errors).some(Boolean)) return { schedule: null, errors };

  const endDate = pagesPerDay
    ? addDays(startDate, Math.ceil((PAGE_COUNT - startPage + 1) / pagesPerDay) - 1)
    : form.endDate;
  return { schedule: { startPage, startDate, endDate }, errors };
}
