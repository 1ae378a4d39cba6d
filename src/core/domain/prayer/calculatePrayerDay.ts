import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  type CalculationParameters,
} from 'adhan';

import { getHijriDate } from './hijriDate';
import { TIME_NAMES, type Method, type PrayerSettings, type TimeName } from './prayerSettings';
import {
  addDays,
  countDaysBetween,
  MINUTE_MS,
  splitCivilDate,
  type CivilDate,
  type Instant,
} from '../time/civilDate';
import { getCivilDate } from '../time/timeZone';

const RAMADAN_ISHA_INTERVAL_MINUTES = 120;
const LATITUDE_STEP_DEGREES = 0.5;
/** The sun rises, casts the Asr shadow and sets on every day at this latitude. */
const TEMPERATE_LATITUDE_DEGREES = 45;
/** A degree short of the pole, since refraction keeps the sun visible just below the horizon. */
const SUNSET_LIMIT_DEGREES = 89;
const AXIAL_TILT_DEGREES = 23.44;
const DAYS_PER_YEAR = 365.2422;
const REFERENCE_SOLSTICE = '2027-06-21';

const LIBRARY_METHODS = {
  MWL: 'MuslimWorldLeague',
  ISNA: 'NorthAmerica',
  UmmAlQura: 'UmmAlQura',
  Egypt: 'Egyptian',
  Karachi: 'Karachi',
  Tehran: 'Tehran',
  Dubai: 'Dubai',
  Kuwait: 'Kuwait',
  Qatar: 'Qatar',
  Singapore: 'Singapore',
  Turkey: 'Turkey',
} as const satisfies Record<Method, keyof typeof CalculationMethod>;

const LIBRARY_HIGH_LATITUDE_RULES = {
  middle: HighLatitudeRule.MiddleOfTheNight,
  seventh: HighLatitudeRule.SeventhOfTheNight,
  angle: HighLatitudeRule.TwilightAngle,
};

type Times = Record<TimeName, Instant>;

export interface PrayerDay {
  date: CivilDate;
  times: Times;
  /** True when the sun does not give six times on this date, so they come from a lower latitude. */
  isEstimated: boolean;
}

export function createMethodParameters(method: Method): CalculationParameters {
  return CalculationMethod[LIBRARY_METHODS[method]]();
}

function createParameters(settings: PrayerSettings, date: CivilDate): CalculationParameters {
  const { method, asr, highLat, hijriAdjustmentDays } = settings;
  const parameters = createMethodParameters(method);
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = LIBRARY_HIGH_LATITUDE_RULES[highLat];
  // The library's 3 minutes put Asr up to 3 minutes after the table of the UAE's Islamic Affairs authority.
  if (method === 'Dubai') parameters.methodAdjustments.asr = 1;
  if (method === 'UmmAlQura' && getHijriDate(date, hijriAdjustmentDays)?.month === 'ramadan') {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  return parameters;
}

function mapTimes(getTime: (name: TimeName) => Instant): Times {
  return Object.fromEntries(TIME_NAMES.map((name) => [name, getTime(name)])) as Times;
}

/** A time that does not occur is NaN. */
function calculateTimes(coordinates: Coordinates, date: CivilDate, parameters: CalculationParameters): Times {
  const { year, month, day } = splitCivilDate(date);
  // The library reads the date in the phone's time zone, and noon is clear of every daylight saving gap.
  const times = new PrayerTimes(coordinates, new Date(year, month - 1, day, 12), parameters);
  // Its rounding keeps the milliseconds of a fraction of the night.
  return mapTimes((name) => Math.floor(times[name].getTime() / MINUTE_MS) * MINUTE_MS);
}

function isAscending(times: Times): boolean {
  return TIME_NAMES.slice(1).every((name, previousIndex) => times[name] > times[TIME_NAMES[previousIndex]]);
}

/** Returns about the highest latitude at which the sun rises and sets on `date`, where a search can start. */
function estimatePolarLimit(date: CivilDate): number {
  const yearFraction = countDaysBetween(REFERENCE_SOLSTICE, date) / DAYS_PER_YEAR;
  const declination = AXIAL_TILT_DEGREES * Math.cos(2 * Math.PI * yearFraction);
  return SUNSET_LIMIT_DEGREES - Math.abs(declination);
}

/** Returns the six times of `date` in the location's time zone, whatever the phone's. */
export function calculatePrayerDay(settings: PrayerSettings, date: CivilDate): PrayerDay {
  const { lat, lon, timezone, offsets } = settings;
  const parameters = createParameters(settings, date);
  let times = calculateTimes(new Coordinates(lat, lon), date, parameters);

  // Beside the date line, as in Samoa, the civil date differs from the solar date that the library uses.
  const solarDate = addDays(date, countDaysBetween(getCivilDate(times.dhuhr, timezone), date));
  if (solarDate !== date) times = calculateTimes(new Coordinates(lat, lon), solarDate, parameters);

  let latitude = lat;
  while (!isAscending(times) && Math.abs(latitude) > TEMPERATE_LATITUDE_DEGREES) {
    const nextDegrees = Math.min(Math.abs(latitude) - LATITUDE_STEP_DEGREES, estimatePolarLimit(date));
    latitude = Math.sign(lat) * nextDegrees;
    times = calculateTimes(new Coordinates(latitude, lon), solarDate, parameters);
  }

  return {
    date,
    times: mapTimes((name) => times[name] + offsets[name] * MINUTE_MS),
    isEstimated: latitude !== lat,
  };
}
