import fc from 'fast-check';

import {
  applyLocation,
  createPrayerSettings,
  hasTimeZoneChanged,
} from '@/src/core/domain/prayer/applyLocation';
import { calculatePrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import { getHijriDate } from '@/src/core/domain/prayer/hijriDate';
import { findNextPrayer } from '@/src/core/domain/prayer/prayerEvents';
import {
  METHODS,
  TIME_NAMES,
  type PrayerLocation,
  type PrayerSettings,
  type TimeName,
} from '@/src/core/domain/prayer/prayerSettings';
import { calculateSkyArc } from '@/src/core/domain/prayer/skyArc';
import { addDays, MINUTE_MS } from '@/src/core/domain/time/civilDate';
import { getCivilDate, getTimeOfDay } from '@/src/core/domain/time/timeZone';
import { arbitrarySettings } from '@/test/support/prayerArbitraries';
import { BERLIN, LONDON, MAKKAH, NEW_YORK } from '@/test/support/prayerLocations';

const TROMSO: PrayerSettings = { ...LONDON, lat: 69.6489, lon: 18.9551, timezone: 'Europe/Oslo' };

function getLocalTime(settings: PrayerSettings, date: string, name: TimeName) {
  return getTimeOfDay(calculatePrayerDay(settings, date).times[name], settings.timezone);
}

function getIshaInterval(settings: PrayerSettings, date: string) {
  const { maghrib, isha } = calculatePrayerDay(settings, date).times;
  return (isha - maghrib) / MINUTE_MS;
}

function getLocation({
  lat,
  lon,
  cityLabel,
  cityLabelArabic,
  countryCode,
  timezone,
}: PrayerSettings): PrayerLocation {
  return { lat, lon, cityLabel, cityLabelArabic, countryCode, timezone };
}

describe('calculatePrayerDay', () => {
  it.each([
    ['2027-02-07', 'the last day of Sha‘ban', 90],
    ['2027-02-08', 'the first day of Ramadan', 120],
    ['2027-03-08', 'the last day of Ramadan', 120],
    ['2027-03-09', 'Eid', 90],
  ])('puts Umm al-Qura’s Isha on %s, %s, %i minutes after Maghrib', (date, _, minutes) => {
    expect(getIshaInterval(MAKKAH, date)).toBe(minutes);
  });

  it('starts the Ramadan interval on the adjusted Hijri date', () => {
    expect(getIshaInterval({ ...MAKKAH, hijriAdjustmentDays: -1 }, '2027-02-08')).toBe(90);
  });

  it('keeps Qatar’s Isha at 90 minutes in Ramadan', () => {
    expect(getIshaInterval({ ...MAKKAH, method: 'Qatar' }, '2027-02-15')).toBe(90);
  });

  it('gives each method its own table', () => {
    const tables = METHODS.map((method) =>
      JSON.stringify(calculatePrayerDay({ ...NEW_YORK, method }, '2027-04-10').times),
    );
    expect(new Set(tables).size).toBe(11);
  });

  it('puts the Hanafi Asr later than the standard one', () => {
    const standard = calculatePrayerDay(MAKKAH, '2027-01-10').times.asr;
    const hanafi = calculatePrayerDay({ ...MAKKAH, asr: 'hanafi' }, '2027-01-10').times.asr;
    expect(hanafi - standard).toBeGreaterThan(30 * MINUTE_MS);
  });

  it('moves only the time that has an offset', () => {
    const { times } = calculatePrayerDay(LONDON, '2027-01-10');
    const adjusted = calculatePrayerDay(
      { ...LONDON, offsets: { ...LONDON.offsets, asr: -30 } },
      '2027-01-10',
    );
    expect(adjusted.times).toEqual({ ...times, asr: times.asr - 30 * MINUTE_MS });
  });

  it('keeps London’s Isha and Fajr hours apart in June with the default settings', () => {
    expect([getLocalTime(LONDON, '2027-06-21', 'isha'), getLocalTime(LONDON, '2027-06-22', 'fajr')]).toEqual([
      '23:27',
      '02:31',
    ]);
  });

  it('follows the location’s change to daylight saving time', () => {
    expect([
      getLocalTime(LONDON, '2027-03-27', 'dhuhr'),
      getLocalTime(LONDON, '2027-03-28', 'dhuhr'),
    ]).toEqual(['12:07', '13:07']);
  });

  it.each(['2027-06-21', '2027-12-21'])('labels the polar day %s as estimated', (date) => {
    expect(calculatePrayerDay(TROMSO, date).isEstimated).toBe(true);
  });

  it('does not label an ordinary day in the Arctic as estimated', () => {
    expect(calculatePrayerDay(TROMSO, '2027-03-21').isEstimated).toBe(false);
  });

  it.each([
    ['Pacific/Apia', -13.83, -171.77],
    ['Pacific/Kiritimati', 1.87, -157.43],
    ['Pacific/Fiji', -16.43, 179.38],
    ['Pacific/Tongatapu', -21.14, -175.2],
  ])('keeps Dhuhr on the requested date all year in %s', (timezone, lat, lon) => {
    const dates = Array.from({ length: 365 }, (_, dayIndex) => addDays('2028-01-01', dayIndex));
    const settings = { ...MAKKAH, timezone, lat, lon };
    expect(
      dates.map((date) => getCivilDate(calculatePrayerDay(settings, date).times.dhuhr, timezone)),
    ).toEqual(dates);
  });

  it('gives six ascending times anywhere on any date', () => {
    fc.assert(
      fc.property(arbitrarySettings, fc.nat(3650), (settings, dayIndex) => {
        const { times } = calculatePrayerDay(
          { ...settings, offsets: LONDON.offsets },
          addDays('2026-01-01', dayIndex),
        );
        const values = TIME_NAMES.map((name) => times[name]);
        return values.slice(1).every((time, previousIndex) => time > values[previousIndex]);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('findNextPrayer', () => {
  function describeNextPrayer(settings: PrayerSettings, isoInstant: string) {
    const { prayer, date, time } = findNextPrayer(settings, Date.parse(isoInstant));
    return `${date} ${prayer} ${getTimeOfDay(time, settings.timezone)}`;
  }

  it('gives tomorrow’s Fajr after Isha', () => {
    expect(describeNextPrayer(MAKKAH, '2027-01-10T21:00:00+03:00')).toBe('2027-01-11 fajr 05:40');
  });

  it('gives yesterday’s Isha when it falls after midnight', () => {
    expect(describeNextPrayer(BERLIN, '2027-05-21T00:10:00+02:00')).toBe('2027-05-20 isha 00:28');
  });

  it('skips sunrise', () => {
    expect(describeNextPrayer(LONDON, '2027-01-10T07:00:00Z')).toBe('2027-01-10 dhuhr 12:09');
  });

  it('moves on at the instant of a prayer', () => {
    expect(describeNextPrayer(LONDON, '2027-01-10T12:09:00Z')).toMatch(/asr/);
  });
});

describe('getHijriDate', () => {
  it('follows the Umm al-Qura table', () => {
    expect(getHijriDate('2025-12-07', 0)).toEqual({ day: 16, month: 'jumadaII', year: 1447 });
  });

  it('carries an adjustment into the previous month', () => {
    expect(getHijriDate('2027-02-08', -2)).toMatchObject({ month: 'shaban' });
  });

  it('returns null outside the table', () => {
    expect(getHijriDate('2077-11-16', 1)).toBeNull();
  });
});

describe('calculateSkyArc', () => {
  it('puts the sun halfway at noon', () => {
    expect(calculateSkyArc(LONDON, Date.parse('2027-01-10T12:08:00Z'))).toMatchObject({
      isDaytime: true,
      position: expect.closeTo(0.5, 1),
    });
  });

  it('continues the night past midnight', () => {
    expect(calculateSkyArc(LONDON, Date.parse('2027-01-10T04:00:00Z'))).toMatchObject({
      isDaytime: false,
      position: expect.closeTo(0.75, 1),
    });
  });
});

describe('applyLocation', () => {
  it.each([
    ['SA', 'UmmAlQura'],
    ['US', 'ISNA'],
    ['PK', 'Karachi'],
    ['FR', 'MWL'],
  ])('defaults to the method of %s', (countryCode, method) => {
    expect(createPrayerSettings({ ...getLocation(LONDON), countryCode }, 'UTC').method).toBe(method);
  });

  it.each([
    [48, 'middle'],
    [48.1, 'angle'],
    [-53, 'angle'],
  ])('defaults at latitude %d to the rule "%s"', (lat, highLat) => {
    expect(createPrayerSettings({ ...getLocation(LONDON), lat }, 'UTC').highLat).toBe(highLat);
  });

  it('moves default settings to the new location’s defaults', () => {
    expect(applyLocation(LONDON, getLocation(MAKKAH), 'Europe/London')).toEqual(MAKKAH);
  });

  it('keeps the user’s own choices', () => {
    const choices = { method: 'Karachi', asr: 'hanafi', highLat: 'seventh', muezzinId: 'second' } as const;
    expect(applyLocation({ ...LONDON, ...choices }, getLocation(MAKKAH), 'UTC')).toMatchObject(choices);
  });
});

describe('hasTimeZoneChanged', () => {
  it.each([
    ['where the city was chosen', 'Europe/London', false],
    ['of the city', 'Asia/Riyadh', false],
    ['of another place', 'Asia/Dubai', true],
  ])('in the time zone %s (%s) is %s', (_, deviceTimezone, expected) => {
    expect(hasTimeZoneChanged(MAKKAH, deviceTimezone)).toBe(expected);
  });
});
