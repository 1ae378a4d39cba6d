import * as Notifications from 'expo-notifications';

import { getTranslate } from '@/locales/getTranslate';
import { createAlarmTexts } from '@/src/core/application/adhan/createAlarmTexts';
import type { Alarm } from '@/src/core/domain/adhan/alarm';
import {
  createPrayerAlarm,
  createPrayerAlert,
  createReminderAlarm,
} from '@/src/core/domain/adhan/createAlarms';
import type { AlertMode, Prayer } from '@/src/core/domain/prayer/prayerSettings';
import { ExpoScheduler } from '@/src/core/infrastructure/prayer/ExpoScheduler';
import { FAKE_VOICES } from '@/test/fakes/prayer';
import { LONDON } from '@/test/support/prayerLocations';

jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4, NOTIFICATION: 5 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const texts = createAlarmTexts(getTranslate('en'), 'en', LONDON);
const scheduler = new ExpoScheduler('android');

function setPermission(status: string, granted: boolean) {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: true,
  } as Notifications.NotificationPermissionsStatus);
}

function createAlarm(prayer: Prayer, mode: AlertMode) {
  const alert = createPrayerAlert({ platform: 'android', voices: FAKE_VOICES, texts }, LONDON, prayer, mode);
  return createPrayerAlarm({ prayer, date: '2027-01-10', time: 1_800_000_000_000 }, alert, texts);
}

async function scheduleAlarm(alarm: Alarm) {
  await scheduler.scheduleAlarm(alarm);
  const [request] = library.scheduleNotificationAsync.mock.calls[0];
  const [, channel] = library.setNotificationChannelAsync.mock.calls[0];
  return { request, channel, notification: { request } as unknown as Notifications.Notification };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted', true);
});

it.each([
  ['fajr', 'ALARM'],
  ['dhuhr', 'NOTIFICATION'],
] as const)('sounds %s on the %s stream by default', async (prayer, usage) => {
  const { channel } = await scheduleAlarm(createAlarm(prayer, 'adhan'));
  expect(channel.audioAttributes?.usage).toBe(Notifications.AndroidAudioUsage[usage]);
});

it.each([
  ['adhan', 'adhan_first.mp3'],
  ['beep', undefined],
  ['silent', null],
] as const)('gives the channel of the %s mode the sound %s', async (mode, sound) => {
  expect((await scheduleAlarm(createAlarm('asr', mode))).channel.sound).toBe(sound);
});

it('marks a prayer alert as time-sensitive', async () => {
  expect((await scheduleAlarm(createAlarm('asr', 'adhan'))).request.content.interruptionLevel).toBe(
    'timeSensitive',
  );
});

it('repeats a reminder daily', async () => {
  const { request } = await scheduleAlarm(createReminderAlarm('morning', '06:05', 'UTC', texts));
  expect(request.trigger).toEqual({ type: 'daily', hour: 6, minute: 5, channelId: 'reminders' });
});

it('queues nothing when Android grants the permission but the app’s notifications are off', async () => {
  setPermission('denied', true);
  expect(await scheduler.scheduleAlarm(createAlarm('asr', 'adhan'))).toBe('denied');
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  ['adhan', false],
  ['beep', true],
] as const)('lets the system sound a foreground %s: %s', async (mode, shouldPlaySound) => {
  const { notification } = await scheduleAlarm(createAlarm('asr', mode));
  scheduler.subscribeToDelivery(jest.fn());
  const [handler] = library.setNotificationHandler.mock.calls[0];
  expect(await handler?.handleNotification(notification)).toMatchObject({ shouldPlaySound });
});

it.each([
  [1_800_000_000_000, []],
  [1_800_000_000_001, [['prayer:2027-01-10:asr']]],
])('dismisses only the alarms that were due before %d', async (time, expectedCalls) => {
  const { notification } = await scheduleAlarm(createAlarm('asr', 'adhan'));
  const playerNotification = { request: { content: {} } } as Notifications.Notification;
  library.getPresentedNotificationsAsync.mockResolvedValue([playerNotification, notification]);
  await scheduler.dismissAlarmsBefore(time);
  expect(library.dismissNotificationAsync.mock.calls).toEqual(expectedCalls);
});

it('delivers the alarm that was scheduled', async () => {
  const alarm = createAlarm('fajr', 'adhan');
  const { notification } = await scheduleAlarm(alarm);
  const listener = jest.fn();
  scheduler.subscribeToDelivery(listener);
  library.addNotificationReceivedListener.mock.calls[0][0](notification);
  expect(listener).toHaveBeenCalledWith(alarm);
});
