import { getTranslate } from '@/locales/getTranslate';
import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { AlarmSync } from '@/src/core/application/adhan/AlarmSync';
import { Store } from '@/src/core/application/Store';
import type { AlarmPlatform } from '@/src/core/domain/adhan/alarm';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import { createDefaultPreferences } from '@/src/core/domain/preferences/preferences';
import { FakeClock } from '@/test/fakes/core';
import { createFakePrayerPorts } from '@/test/fakes/prayer';
import { BERLIN, LONDON, MAKKAH } from '@/test/support/prayerLocations';

/** London's Dhuhr on the date of `FakeClock`. */
const DHUHR = { id: 'prayer:2027-01-10:dhuhr', time: Date.parse('2027-01-10T12:09:00Z') };

async function createFixture(settings: PrayerSettings = LONDON, platform: AlarmPlatform = 'android') {
  const services = {
    ...createFakePrayerPorts(),
    clock: new FakeClock(),
    preferences: new Store(createDefaultPreferences('en')),
    repositories: createNodeRepositories(),
  };
  services.scheduler.platform = platform;
  await services.repositories.prayerSettings.saveSettings(settings);
  const startProcess = () => new AlarmSync(services, getTranslate);
  return { ...services, startProcess, alarmSync: startProcess() };
}

it('schedules nothing in the past when the app opens a minute after a prayer', async () => {
  const { alarmSync, scheduler, clock } = await createFixture();
  clock.time = DHUHR.time + 60_000;
  await alarmSync.rescheduleAlarms();
  expect(scheduler.listAlarms()[0].id).toBe('prayer:2027-01-10:asr');
});

it('keeps one alarm per date and prayer after three reschedulings, two of them concurrent', async () => {
  const { alarmSync, scheduler } = await createFixture();
  await Promise.all([alarmSync.rescheduleAlarms(), alarmSync.rescheduleAlarms()]);
  await alarmSync.rescheduleAlarms();
  // 35 prayers and the renewal notice, each scheduled once.
  expect(scheduler.pendingCounts).toEqual(Array.from({ length: 36 }, (_, index) => index + 1));
});

it('keeps yesterday’s Isha when rescheduling just after midnight', async () => {
  const { alarmSync, scheduler, clock } = await createFixture(BERLIN);
  clock.setTime('2027-05-20T22:00:00+02:00');
  await alarmSync.rescheduleAlarms();
  clock.setTime('2027-05-21T00:10:00+02:00');
  await alarmSync.rescheduleAlarms();
  expect(scheduler.getAlarm('prayer:2027-05-20:isha').trigger).toMatchObject({
    time: Date.parse('2027-05-21T00:28:00+02:00'),
  });
});

it('replaces a whole iOS plan without emptying or overflowing the queue', async () => {
  const { alarmSync, scheduler, clock } = await createFixture(LONDON, 'ios');
  await alarmSync.rescheduleAlarms();
  scheduler.pendingCounts.length = 0;
  clock.setTime('2027-02-01T12:00:00Z');
  await alarmSync.rescheduleAlarms();
  expect(scheduler.pendingCounts.filter((count) => count < 36 || count > 64)).toEqual([]);
});

it('moves the alarms to a new location', async () => {
  const { alarmSync, scheduler, repositories } = await createFixture();
  await alarmSync.rescheduleAlarms();
  await repositories.prayerSettings.saveSettings(MAKKAH);
  await alarmSync.rescheduleAlarms();
  expect(scheduler.listAlarms().filter(({ body }) => body.includes('London'))).toEqual([]);
});

it('rewrites every alarm in a new process, since a forced stop drops them unnoticed', async () => {
  const { alarmSync, scheduler, startProcess } = await createFixture();
  await alarmSync.rescheduleAlarms();
  scheduler.pendingCounts.length = 0;
  await startProcess().rescheduleAlarms();
  expect(scheduler.pendingCounts).toHaveLength(36);
});

it('does not cancel an alarm that is due but not yet delivered', async () => {
  const { alarmSync, scheduler, clock } = await createFixture();
  await alarmSync.rescheduleAlarms();
  clock.time = DHUHR.time + 2000;
  await alarmSync.rescheduleAlarms();
  expect(await scheduler.getScheduledIds()).toContain(DHUHR.id);
});

it('publishes the start of each adhan, without segments, beeps or silent alerts', async () => {
  const alertMode = { fajr: 'beep', dhuhr: 'adhan', asr: 'silent', maghrib: 'beep', isha: 'beep' } as const;
  const { alarmSync } = await createFixture({ ...LONDON, alertMode }, 'ios');
  await alarmSync.rescheduleAlarms();
  expect(alarmSync.adhanTimes.getState()).toEqual([DHUHR.time, ...Array(6).fill(expect.any(Number))]);
});

it('does not cancel a test alarm', async () => {
  const { alarmSync, scheduler } = await createFixture();
  await alarmSync.scheduleTestAlarm(LONDON, 'fajr');
  await alarmSync.rescheduleAlarms();
  expect(await scheduler.getScheduledIds()).toContain('test');
});

describe('during an iOS adhan', () => {
  async function startAdhan() {
    const fixture = await createFixture(LONDON, 'ios');
    await fixture.alarmSync.rescheduleAlarms();
    fixture.scheduler.deliverAlarm(DHUHR.id);
    fixture.clock.time = DHUHR.time + 10_000;
    const countSegments = () =>
      fixture.scheduler.listAlarms().filter(({ id }) => id.startsWith(DHUHR.id)).length;
    return { ...fixture, countSegments };
  }

  it('opening the app cancels the remaining segments', async () => {
    const { alarmSync, countSegments } = await startAdhan();
    await alarmSync.rescheduleAlarms();
    expect(countSegments()).toBe(0);
  });

  it('the background task leaves the remaining segments', async () => {
    const { startProcess, countSegments } = await startAdhan();
    await startProcess().rescheduleInBackground();
    expect(countSegments()).toBe(6);
  });
});

it('extends the alarms from the background task', async () => {
  const { alarmSync, scheduler, clock, startProcess } = await createFixture();
  await alarmSync.rescheduleAlarms();
  clock.setTime('2027-01-15T02:00:00Z');
  await startProcess().rescheduleInBackground();
  expect(await scheduler.getScheduledIds()).toContain('prayer:2027-01-21:isha');
});

it('dismisses delivered alarms after a day, so that they never fill Android’s notification list', async () => {
  const { alarmSync, scheduler, clock, startProcess } = await createFixture();
  await alarmSync.rescheduleAlarms();
  scheduler.deliverAlarm(DHUHR.id);
  scheduler.deliverAlarm('prayer:2027-01-10:isha');
  clock.setTime('2027-01-11T13:00:00Z');
  await startProcess().rescheduleInBackground();
  expect(scheduler.deliveredAlarms.map(({ id }) => id)).toEqual(['prayer:2027-01-10:isha']);
});

it('leaves nothing queued once notifications are blocked', async () => {
  const { alarmSync, scheduler } = await createFixture();
  await alarmSync.rescheduleAlarms();
  scheduler.permissionStatus = 'blocked';
  await alarmSync.rescheduleAlarms();
  expect(scheduler.listAlarms()).toEqual([]);
});

it('reports a failure and completes the plan on the next run', async () => {
  const { alarmSync, scheduler } = await createFixture();
  jest.spyOn(scheduler, 'scheduleAlarm').mockRejectedValueOnce(new Error('The system refused the request'));
  await alarmSync.rescheduleAlarms();
  expect(alarmSync.status.getState().hasFailed).toBe(true);

  await alarmSync.rescheduleAlarms();
  expect(scheduler.listAlarms()).toHaveLength(36);
});
