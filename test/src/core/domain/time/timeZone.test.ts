import fc from 'fast-check';

import { addDays, countDaysBetween } from '@/src/core/domain/time/civilDate';
import { getCivilDate, getInstant, getTimeOfDay } from '@/src/core/domain/time/timeZone';

it('gives the date of the requested zone', () => {
  const instant = Date.parse('2027-01-10T23:00:00Z');
  expect(['Asia/Riyadh', 'America/New_York'].map((zone) => getCivilDate(instant, zone))).toEqual([
    '2027-01-11',
    '2027-01-10',
  ]);
});

it.each([
  ['Asia/Kolkata', '17:30'],
  ['Europe/Kyiv', '15:00'],
  ['America/Ciudad_Juarez', '06:00'],
  ['America/Nuuk', '11:00'],
])('reads the time in %s on a phone that does not list that name', (timeZone, expectedTime) => {
  const { DateTimeFormat } = Intl;
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === timeZone) throw new RangeError(`unknown timeZone ${timeZone}`);
    return new DateTimeFormat(locale, options);
  });
  const time = getTimeOfDay(Date.parse('2027-07-01T12:00:00Z'), timeZone);
  createFormat.mockRestore();
  expect(time).toBe(expectedTime);
});

it('moves a time inside the daylight saving gap forward', () => {
  expect(getTimeOfDay(getInstant('2027-03-28', '01:30', 'Europe/London'), 'Europe/London')).toBe('02:30');
});

it('resolves a repeated time to its first occurrence', () => {
  expect(getInstant('2027-10-31', '01:30', 'Europe/London')).toBe(Date.parse('2027-10-31T00:30:00Z'));
});

it('finds an instant for every wall-clock time that occurs', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Pacific/Chatham',
    'America/Santiago',
  );
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }), zones, (instant, zone) => {
      const [date, time] = [getCivilDate(instant, zone), getTimeOfDay(instant, zone)];
      const resolved = getInstant(date, time, zone);
      expect([getCivilDate(resolved, zone), getTimeOfDay(resolved, zone)]).toEqual([date, time]);
    }),
  );
});

it('counts civil days across a leap day', () => {
  expect([addDays('2028-02-28', 2), countDaysBetween('2028-02-28', '2028-03-01')]).toEqual(['2028-03-01', 2]);
});
