import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day with no time zone, as "YYYY-MM-DD". String order is date order. */
export type CivilDate = string;
export const civilDateSchema = z.iso.date();

/** A wall-clock time as "HH:mm". */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** Milliseconds since the Unix epoch. */
export type Instant = number;
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

export function createCivilDate(year: number, month: number, day: number): CivilDate {
  return getUtcDate(Date.UTC(year, month - 1, day));
}

export function splitCivilDate(date: CivilDate): { year: number; month: number; day: number } {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function getUtcDate(instant: Instant): CivilDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function getUtcMidnight(date: CivilDate): Instant {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns `end - start` in days. */
export function countDaysBetween(start: CivilDate, end: CivilDate): number {
  return (getUtcMidnight(end) - getUtcMidnight(start)) / DAY_MS;
}
