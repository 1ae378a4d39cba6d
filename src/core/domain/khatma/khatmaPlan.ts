import { z } from 'zod';

import { pageSchema } from '../quran/references';
import { civilDateSchema, countDaysBetween } from '../time/civilDate';

export const khatmaPlanSchema = z
  .object({
    id: z.string().min(1),
    startPage: pageSchema,
    endPage: pageSchema,
    startDate: civilDateSchema,
    endDate: civilDateSchema,
    /** The length of the portion of `lastDoneDate`, or of the first portion before any reading. */
    pagesPerDay: pageSchema,
    /** The first unread page: `endPage + 1` in a completed plan. */
    currentPage: z.int(),
    /** The latest day on which reading was recorded. */
    lastDoneDate: civilDateSchema.nullable(),
    /** The first page of the portion of `lastDoneDate`. */
    portionStartPage: pageSchema,
    status: z.enum(['active', 'paused', 'completed']),
    /** The day on which the plan was created, paused, resumed, rescheduled or completed. */
    statusDate: civilDateSchema,
  })
  .refine((plan) => plan.startDate <= plan.endDate, 'endDate must not precede startDate')
  .refine(
    ({ startPage, portionStartPage, currentPage, endPage }) =>
      startPage <= portionStartPage &&
      portionStartPage <= Math.min(currentPage, endPage) &&
      currentPage <= endPage + 1,
    'startPage, portionStartPage, currentPage and endPage + 1 must be in ascending order',
  )
  .refine(
    (plan) => (plan.status === 'completed') === plan.currentPage > plan.endPage,
    'status must be completed exactly when currentPage exceeds endPage',
  );

export type KhatmaPlan = z.infer<typeof khatmaPlanSchema>;

export function countPlanDays({ startDate, endDate }: Pick<KhatmaPlan, 'startDate' | 'endDate'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function countPlanPages({ startPage, endPage }: KhatmaPlan): number {
  return endPage - startPage + 1;
}

export function countUnreadPages({ currentPage, endPage }: KhatmaPlan): number {
  return endPage - currentPage + 1;
}

/** Returns the share of pages read, in whole percents rounded down, so that only a completed plan gives 1. */
export function getPlanProgress(plan: KhatmaPlan): number {
  return Math.floor((100 * (plan.currentPage - plan.startPage)) / countPlanPages(plan)) / 100;
}
