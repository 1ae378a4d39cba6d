import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationChannelInput,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type { PermissionStatus } from '../../application/ports/core';
import type { ScheduleResult, Scheduler } from '../../application/ports/prayer';
import { alarmSchema, type Alarm, type AlarmPlatform } from '../../domain/adhan/alarm';
import type { Instant } from '../../domain/time/civilDate';
import { getPermissionStatus } from '../device/getPermissionStatus';

/** From Android 13, `granted` stays true when the user turns the app's notifications off as a whole. */
function getNotificationPermissionStatus(response: NotificationPermissionsStatus): PermissionStatus {
  return response.granted && response.status !== 'granted' ? 'blocked' : getPermissionStatus(response);
}

function readAlarm(notification: Notification): Alarm | undefined {
  const json = notification.request.content.data?.alarmJson;
  return typeof json === 'string' ? alarmSchema.safeParse(JSON.parse(json)).data : undefined;
}

function createContent(alarm: Alarm): NotificationContentInput {
  const { title, body, sound, kind } = alarm;
  return {
    title,
    body,
    sound: sound.type === 'adhan' ? sound.fileName : sound.type === 'default',
    interruptionLevel: kind === 'reminder' ? 'active' : 'timeSensitive',
    priority: AndroidNotificationPriority.HIGH,
    // As one string, the alarm returns unchanged from either platform's native types.
    data: { alarmJson: JSON.stringify(alarm) },
  };
}

function createTrigger({ trigger, channel }: Alarm): NotificationTriggerInput {
  const channelId = channel.id;
  if (trigger.type === 'instant')
    return { type: SchedulableTriggerInputTypes.DATE, date: trigger.time, channelId };
  const [hour, minute] = trigger.timeOfDay.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId };
}

function createChannel({ channel, sound, playsWhenSilent }: Alarm): NotificationChannelInput {
  return {
    name: channel.name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: sound.type !== 'none',
    audioAttributes: {
      usage: playsWhenSilent ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    // A channel has the default sound only when the key is absent, and none when it is null.
    ...(sound.type === 'adhan' && { sound: sound.fileName }),
    ...(sound.type === 'none' && { sound: null }),
  };
}

export class ExpoScheduler implements Scheduler {
  constructor(readonly platform: AlarmPlatform) {}

  async getPermissionStatus(): Promise<PermissionStatus> {
    return getNotificationPermissionStatus(await getPermissionsAsync());
  }

  async requestPermission(): Promise<PermissionStatus> {
    const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getNotificationPermissionStatus(response);
  }

  async getScheduledIds(): Promise<string[]> {
    return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  }

  async scheduleAlarm(alarm: Alarm): Promise<ScheduleResult> {
    // Android's scheduler does not check the permission.
    if ((await this.getPermissionStatus()) !== 'granted') return 'denied';
    // Setting an existing channel only updates its name.
    if (this.platform === 'android')
      await setNotificationChannelAsync(alarm.channel.id, createChannel(alarm));
    await scheduleNotificationAsync({
      identifier: alarm.id,
      content: createContent(alarm),
      trigger: createTrigger(alarm),
    });
    return 'scheduled';
  }

  cancelAlarm(id: string): Promise<void> {
    return cancelScheduledNotificationAsync(id);
  }

  cancelAll(): Promise<void> {
    return cancelAllScheduledNotificationsAsync();
  }

  async dismissAlarmsBefore(time: Instant): Promise<void> {
    for (const notification of await getPresentedNotificationsAsync()) {
      const alarm = readAlarm(notification);
      if (alarm?.trigger.type === 'instant' && alarm.trigger.time < time) {
        await dismissNotificationAsync(alarm.id);
      }
    }
  }

  subscribeToDelivery(listener: (alarm: Alarm) => void): () => void {
    setNotificationHandler({
      async handleNotification(notification) {
        const isShown = readAlarm(notification)?.sound.type !== 'adhan';
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    const subscription = addNotificationReceivedListener((notification) => {
      const alarm = readAlarm(notification);
      if (alarm) listener(alarm);
    });
    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  }

  subscribeToOpening(listener: (alarm: Alarm) => void): () => void {
    function handleResponse(response: NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscription would open the same route again.
      clearLastNotificationResponse();
      const alarm = readAlarm(response.notification);
      if (alarm) listener(alarm);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  }
}
