import { TEST_ALARM_ID, type Alarm, type AlarmPlatform } from './alarm';
import { getSelectedVoice, getVoiceSetting, type Voice } from './voices';
import type { PrayerEvent } from '../prayer/prayerEvents';
import type { AlertMode, Prayer, PrayerSettings } from '../prayer/prayerSettings';
import type { Instant, TimeOfDay } from '../time/civilDate';

export type ReminderPeriod = 'morning' | 'evening';

interface Message {
  title: string;
  body: string;
}

/** The words of every alarm, in the user's language. */
export interface AlarmTexts {
  prayers: Record<Prayer, Message>;
  reminders: Record<ReminderPeriod, Message>;
  renewal: Message;
  test: Message;
  segmentBody: string;
  reminderChannelName: string;
  getAlertChannelName(mode: AlertMode, voice: Voice, playsWhenSilent: boolean): string;
}

export interface AlarmContext {
  platform: AlarmPlatform;
  voices: Voice[];
  texts: AlarmTexts;
}

/** How a prayer's alarms sound. */
export interface PrayerAlert extends Pick<Alarm, 'sound' | 'playsWhenSilent' | 'channel'> {
  /** The iOS segments that follow the first, with their delay from the prayer time. */
  continuations: { sound: Alarm['sound']; delayMs: number }[];
}

function listContinuations({ id, segments }: Voice): PrayerAlert['continuations'] {
  let delayMs = 0;
  return segments.slice(1).map(({ fileName }, previousIndex) => {
    // Triggers have whole seconds, and an early notification would cut off the previous sound.
    delayMs += Math.ceil(segments[previousIndex].durationMs / 1000) * 1000;
    return { sound: { type: 'adhan', voiceId: id, fileName }, delayMs };
  });
}

export function createPrayerAlert(
  { platform, voices, texts }: AlarmContext,
  settings: PrayerSettings,
  prayer: Prayer,
  mode: AlertMode = settings.alertMode[prayer],
): PrayerAlert {
  const voice = getSelectedVoice(voices, settings, getVoiceSetting(prayer));
  const isIos = platform === 'ios';
  const playsWhenSilent = !isIos && mode !== 'silent' && settings.playsWhenSilent[prayer];
  const { fileName } = isIos ? voice.segments[0] : voice.recording;
  const sounds: Record<AlertMode, Alarm['sound']> = {
    adhan: { type: 'adhan', voiceId: voice.id, fileName },
    beep: { type: 'default' },
    silent: { type: 'none' },
  };
  const soundId = mode === 'adhan' ? `adhan.${voice.id}` : mode;
  return {
    sound: sounds[mode],
    playsWhenSilent,
    channel: {
      id: `${soundId}.${playsWhenSilent ? 'alarm' : 'notification'}`,
      name: texts.getAlertChannelName(mode, voice, playsWhenSilent),
    },
    continuations: isIos && mode === 'adhan' ? listContinuations(voice) : [],
  };
}

function createAlertAlarm(id: string, time: Instant, message: Message, alert: PrayerAlert): Alarm {
  const { sound, playsWhenSilent, channel } = alert;
  const trigger = { type: 'instant', time } as const;
  return { id, kind: 'prayer', trigger, ...message, url: '/prayer', sound, playsWhenSilent, channel };
}

export function createPrayerAlarm(
  { prayer, date, time }: PrayerEvent,
  alert: PrayerAlert,
  texts: AlarmTexts,
): Alarm {
  return createAlertAlarm(`prayer:${date}:${prayer}`, time, texts.prayers[prayer], alert);
}

export function createSegmentAlarms(event: PrayerEvent, alert: PrayerAlert, texts: AlarmTexts): Alarm[] {
  const firstAlarm = createPrayerAlarm(event, alert, texts);
  return alert.continuations.map(({ sound, delayMs }, index) => ({
    ...firstAlarm,
    id: `${firstAlarm.id}:${index + 2}`,
    kind: 'segment',
    trigger: { type: 'instant', time: event.time + delayMs },
    body: texts.segmentBody,
    sound,
  }));
}

/** Sounds the adhan of `prayer` at `time`, whatever that prayer's alert mode. */
export function createTestAlarm(
  context: AlarmContext,
  settings: PrayerSettings,
  prayer: Prayer,
  time: Instant,
): Alarm {
  const alert = createPrayerAlert(context, settings, prayer, 'adhan');
  return createAlertAlarm(TEST_ALARM_ID, time, context.texts.test, alert);
}

function createNoticeSound(texts: AlarmTexts): Pick<Alarm, 'sound' | 'playsWhenSilent' | 'channel'> {
  return {
    sound: { type: 'default' },
    playsWhenSilent: false,
    channel: { id: 'reminders', name: texts.reminderChannelName },
  };
}

export function createRenewalAlarm(time: Instant, texts: AlarmTexts): Alarm {
  return {
    id: 'renewal',
    kind: 'renewal',
    trigger: { type: 'instant', time },
    url: '/prayer',
    ...texts.renewal,
    ...createNoticeSound(texts),
  };
}

export function createReminderAlarm(
  period: ReminderPeriod,
  timeOfDay: TimeOfDay,
  timeZone: string,
  texts: AlarmTexts,
): Alarm {
  return {
    id: `reminder:${period}`,
    kind: 'reminder',
    trigger: { type: 'daily', timeOfDay, timeZone },
    url: `/hisn/${period}`,
    ...texts.reminders[period],
    ...createNoticeSound(texts),
  };
}
