import fc from 'fast-check';

import { createPrayerEntries } from '@/src/core/application/widget/createPrayerEntries';
import { createReadingEntries } from '@/src/core/application/widget/createReadingEntries';
import { recordReading } from '@/src/core/domain/khatma/planChanges';
import { findNextPrayer } from '@/src/core/domain/prayer/prayerEvents';
import { DAY_MS } from '@/src/core/domain/time/civilDate';
import { selectContent, WIDGET_KINDS, widgetSnapshotSchema } from '@/src/core/domain/widget/widgetSnapshot';
import { LONDON, MAKKAH } from '@/test/support/prayerLocations';
import { createSampleSnapshot, createWidgetContext, SAMPLE_PLAN } from '@/test/support/widgetSamples';

describe('prayer entries', () => {
  it('name the next prayer and its date at every instant of 7 days, across a clock change', () => {
    const context = createWidgetContext('2027-03-25T22:30:00Z');
    const entries = createPrayerEntries(LONDON, context);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 7 * DAY_MS }), (elapsedMs) => {
        const now = context.now + elapsedMs;
        const { time, date } = findNextPrayer(LONDON, now);
        expect(selectContent(entries, now)).toMatchObject({
          countdownEnd: time,
          title: `${context.formatter.formatDate(date, 'dayMonth')} · London`,
        });
      }),
    );
  });

  it('show the city’s date and time when the phone is in another zone', () => {
    const context = { ...createWidgetContext('2027-01-10T23:00:00Z'), timeZone: 'America/New_York' };
    expect(createPrayerEntries(MAKKAH, context)[0].content).toMatchObject({
      title: '11 January · Makkah',
      headline: 'Fajr 05:40',
    });
  });

  it('keep an Isha after midnight under the date of its table', () => {
    const berlin = { ...LONDON, lat: 52.5186, lon: 13.4092, timezone: 'Europe/Berlin', cityLabel: 'Berlin' };
    const settings = { ...berlin, method: 'MWL', highLat: 'middle' } as const;
    const [{ content }] = createPrayerEntries(settings, createWidgetContext('2027-05-21T00:10:00+02:00'));
    expect(content).toMatchObject({ title: '20 May · Berlin', headline: 'Isha 00:28' });
  });

  it('show no time once the covered days have passed', () => {
    const context = createWidgetContext();
    expect(selectContent(createPrayerEntries(MAKKAH, context), context.now + 8 * DAY_MS)).toEqual({
      url: 'qurancompanion:///prayer',
      title: 'Prayer times',
      headline: 'Open to update',
      detail: 'Tap to load this week’s times.',
    });
  });
});

describe('reading entries', () => {
  const context = createWidgetContext();

  function getNote(plan: typeof SAMPLE_PLAN, isoInstant: string) {
    const entries = createReadingEntries({ page: 21, plans: [plan] }, context);
    return selectContent(entries, Date.parse(isoInstant)).note;
  }

  it('move from a finished portion to the next one at midnight', () => {
    const plan = recordReading(SAMPLE_PLAN, 21, '2027-01-10');
    expect(getNote(plan, '2027-01-10T23:59:59Z')).toBe('Today’s portion done');
    expect(getNote(plan, '2027-01-11T00:00:00Z')).toBe('Today: pp. 22–42');
  });

  it('enlarge the portion after days with the app closed', () => {
    expect(getNote(SAMPLE_PLAN, '2027-01-12T09:00:00Z')).toBe('Today: pp. 1–22');
  });

  it('drop the portion once the covered days have passed', () => {
    expect(getNote(SAMPLE_PLAN, '2027-01-18T00:00:00Z')).toBeUndefined();
  });
});

it.each(WIDGET_KINDS)('the %s snapshot has no null or undefined, which iOS cannot store', (kind) => {
  for (const isEmpty of [false, true]) {
    const snapshot = createSampleSnapshot(kind, { isEmpty });
    expect(widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toStrictEqual(snapshot);
  }
});
