import fc from 'fast-check';

import { getTranslate } from '@/locales/getTranslate';
import { createAlarmTexts } from '@/src/core/application/adhan/createAlarmTexts';
import type { Alarm } from '@/src/core/domain/adhan/alarm';
import { planAlarms, type PlanInput } from '@/src/core/domain/adhan/planAlarms';
import { DAY_MS, HOUR_MS } from '@/src/core/domain/time/civilDate';
import { FAKE_VOICES } from '@/test/fakes/prayer';
import { arbitrarySettings } from '@/test/support/prayerArbitraries';
import { LONDON } from '@/test/support/prayerLocations';

const NOW = Date.parse('2027-01-10T03:00:00Z');
const TEXTS = createAlarmTexts(getTranslate('en'), 'en', LONDON);

function createPlan(overrides: Partial<PlanInput> = {}) {
  return planAlarms({
    now: NOW,
    settings: LONDON,
    reminders: { morning: null, evening: null },
    deviceTimeZone: 'Europe/London',
    platform: 'android',
    voices: FAKE_VOICES,
    texts: TEXTS,
    ...overrides,
  });
}

const findAlarm = (plan: Alarm[], id: string) => plan.find((alarm) => alarm.id === id)!;
const getTime = ({ trigger }: Alarm) => (trigger.type === 'instant' ? trigger.time : Infinity);
const listParts = (plan: Alarm[], id: string) => plan.filter((alarm) => alarm.id.startsWith(id));

describe('for any location, date and settings', () => {
  const reminder = fc.constantFrom(null, '06:30');
  const arbitraryInput = fc.record({
    settings: arbitrarySettings,
    now: fc.integer({ min: NOW, max: NOW + 3650 * DAY_MS }),
    reminders: fc.record({ morning: reminder, evening: reminder }),
    platform: fc.constant('ios' as const),
  });

  function assertProperty(predicate: (plan: Alarm[], now: number) => boolean) {
    fc.assert(
      fc.property(arbitraryInput, (input) => predicate(createPlan(input), input.now)),
      { numRuns: 200 },
    );
  }

  it('leaves one of the 64 iOS slots for a test alarm', () => {
    assertProperty((plan) => plan.length <= 63);
  });

  it('plans nothing in the past', () => {
    assertProperty((plan, now) => plan.every((alarm) => getTime(alarm) > now));
  });

  it('plans no duplicates', () => {
    assertProperty((plan) => new Set(plan.map(({ id }) => id)).size === plan.length);
  });

  it('never goes a day without a prayer alarm', () => {
    assertProperty((plan, now) => {
      const times = [now, ...plan.filter(({ kind }) => kind === 'prayer').map(getTime), now + 7 * DAY_MS];
      return times.slice(1).every((time, previousIndex) => time - times[previousIndex] < DAY_MS);
    });
  });
});

it('plans five prayers on each of seven days', () => {
  expect(createPlan().filter(({ kind }) => kind === 'prayer')).toHaveLength(35);
});

it('asks the user to open the app on the last day, before the alarms run out', () => {
  const plan = createPlan();
  const leadTimeMs = getTime(findAlarm(plan, 'prayer:2027-01-16:isha')) - getTime(findAlarm(plan, 'renewal'));
  expect(Math.round(leadTimeMs / HOUR_MS)).toBe(6);
});

it('plans reminders without a location', () => {
  expect(createPlan({ settings: null, reminders: { morning: null, evening: '17:15' } })).toMatchObject([
    { trigger: { type: 'daily', timeOfDay: '17:15' }, url: '/hisn/evening' },
  ]);
});

it.each([
  ['beep', 'default'],
  ['silent', 'none'],
] as const)('gives the %s mode the sound "%s"', (mode, type) => {
  const plan = createPlan({ settings: { ...LONDON, alertMode: { ...LONDON.alertMode, asr: mode } } });
  expect(findAlarm(plan, 'prayer:2027-01-10:asr').sound).toEqual({ type });
});

it.each(['dawn', 'not-bundled'])(
  'replaces the unusable main voice "%s" with the first regular one',
  (muezzinId) => {
    const plan = createPlan({ settings: { ...LONDON, muezzinId } });
    expect(findAlarm(plan, 'prayer:2027-01-10:asr').sound).toMatchObject({ voiceId: 'first' });
  },
);

describe('on Android', () => {
  it('sounds the whole recording', () => {
    expect(listParts(createPlan(), 'prayer:2027-01-10:fajr')).toMatchObject([
      { sound: { fileName: 'adhan_dawn.mp3' } },
    ]);
  });

  it('plays only Fajr on a silenced phone by default', () => {
    const alarms = listParts(createPlan(), 'prayer:2027-01-10').filter((alarm) => alarm.playsWhenSilent);
    expect(alarms.map(({ title }) => title)).toEqual(['Fajr']);
  });

  it('uses one channel per voice and audio usage', () => {
    const plan = createPlan({
      settings: { ...LONDON, playsWhenSilent: { ...LONDON.playsWhenSilent, isha: true } },
    });
    expect([...new Set(listParts(plan, 'prayer').map(({ channel }) => channel.id))]).toEqual([
      'adhan.dawn.alarm',
      'adhan.first.notification',
      'adhan.first.alarm',
    ]);
  });
});

describe('on iOS', () => {
  const plan = createPlan({ platform: 'ios' });

  it('plays a Fajr recording that is longer than the others to its end', () => {
    expect(listParts(plan, 'prayer:2027-01-10:fajr').map(({ sound }) => sound)).toMatchObject(
      FAKE_VOICES[0].segments.map(({ fileName }) => ({ fileName })),
    );
  });

  it('starts each segment on the first whole second after the previous one ends', () => {
    const [firstTime, ...laterTimes] = listParts(plan, 'prayer:2027-01-10:dhuhr').map(getTime);
    expect(laterTimes.map((time) => (time - firstTime) / 1000)).toEqual([25, 50, 75, 100, 125, 150]);
  });

  it('gives the nearest prayers the whole adhan and later ones the first segment', () => {
    const prayerIds = plan.filter(({ kind }) => kind === 'prayer').map(({ id }) => id);
    expect(prayerIds.slice(0, 6).map((id) => listParts(plan, id).length)).toEqual([10, 7, 7, 7, 1, 1]);
  });
});
