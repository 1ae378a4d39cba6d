import { calculatePrayerDay } from './calculatePrayerDay';
import type { PrayerSettings } from './prayerSettings';
import { addDays, type Instant } from '../time/civilDate';
import { getCivilDate } from '../time/timeZone';

/** The current day from sunrise to Maghrib, or the current night. Positions run from 0 to 1. */
export interface SkyArc {
  isDaytime: boolean;
  position: number;
  /** The two ends, and the two prayers between them. */
  markerPositions: number[];
}

function createArc(
  isDaytime: boolean,
  now: Instant,
  markerTimes: [Instant, Instant, Instant, Instant],
): SkyArc {
  const [startTime, , , endTime] = markerTimes;
  const getPosition = (time: Instant): number =>
    Math.min(1, Math.max(0, (time - startTime) / (endTime - startTime || 1)));
  return { isDaytime, position: getPosition(now), markerPositions: markerTimes.map(getPosition) };
}

export function calculateSkyArc(settings: PrayerSettings, now: Instant): SkyArc {
  const today = getCivilDate(now, settings.timezone);
  const hasSunRisen = now >= calculatePrayerDay(settings, today).times.sunrise;
  const date = hasSunRisen ? today : addDays(today, -1);

  const { sunrise, dhuhr, asr, maghrib, isha } = calculatePrayerDay(settings, date).times;
  if (now < maghrib) return createArc(true, now, [sunrise, dhuhr, asr, maghrib]);

  const nextTimes = calculatePrayerDay(settings, addDays(date, 1)).times;
  return createArc(false, now, [maghrib, isha, nextTimes.fajr, nextTimes.sunrise]);
}
