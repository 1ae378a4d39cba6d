import { calculatePrayerDay } from './calculatePrayerDay';
import { PRAYERS, type Prayer, type PrayerSettings } from './prayerSettings';
import { addDays, DAY_MS, type CivilDate, type Instant } from '../time/civilDate';
import { getCivilDate } from '../time/timeZone';

export interface PrayerEvent {
  prayer: Prayer;
  /** The date of the table that lists the prayer. Isha can fall after that date's midnight. */
  date: CivilDate;
  time: Instant;
}

/** Returns the prayers after `now` and within `dayCount` days of it, in time order. */
export function listUpcomingPrayers(settings: PrayerSettings, now: Instant, dayCount: number): PrayerEvent[] {
  const yesterday = addDays(getCivilDate(now, settings.timezone), -1);
  const endTime = now + dayCount * DAY_MS;
  return Array.from({ length: dayCount + 2 }, (_, dayIndex) => addDays(yesterday, dayIndex))
    .flatMap((date) => {
      const { times } = calculatePrayerDay(settings, date);
      return PRAYERS.map((prayer) => ({ prayer, date, time: times[prayer] }));
    })
    .filter(({ time }) => time > now && time <= endTime)
    .sort((first, second) => first.time - second.time);
}

export function findNextPrayer(settings: PrayerSettings, now: Instant): PrayerEvent {
  return listUpcomingPrayers(settings, now, 1)[0];
}
