import { DAY_MS, getUtcDate, type CivilDate, type Instant, type TimeOfDay } from './civilDate';

/**
 * Hermes throws on a name that the OS does not list: iOS omits Asia/Kolkata, and older releases of both
 * systems omit the others. Each maps to a long-standing name with the same current rules.
 */
const PORTABLE_TIME_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone: PORTABLE_TIME_ZONES[timeZone] ?? timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns local time minus UTC. Reads `format` output because `formatToParts` is defective in Hermes on iOS. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const fields = getFormatter(timeZone).format(instant).split(/\D+/);
  const [day, month, year, hour, minute, second] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second) - Math.floor(instant / 1000) * 1000;
}

export function getCivilDate(instant: Instant, timeZone: string): CivilDate {
  return getUtcDate(instant + getUtcOffsetMs(instant, timeZone));
}

export function getTimeOfDay(instant: Instant, timeZone: string): TimeOfDay {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString().slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `date`. A repeated time resolves to its
 * first occurrence, and a time inside a daylight saving gap moves forward by the length of the gap.
 */
export function getInstant(date: CivilDate, time: TimeOfDay, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const candidate = wallClockMs - earlierOffsetMs;
  const laterOffsetMs = getUtcOffsetMs(candidate, timeZone);
  if (laterOffsetMs === earlierOffsetMs) return candidate;

  const adjusted = wallClockMs - laterOffsetMs;
  return getUtcOffsetMs(adjusted, timeZone) === laterOffsetMs ? adjusted : candidate;
}
