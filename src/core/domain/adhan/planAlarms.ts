import { IOS_PENDING_LIMIT, type Alarm } from './alarm';
import {
  createPrayerAlarm,
  createPrayerAlert,
  createReminderAlarm,
  createRenewalAlarm,
  createSegmentAlarms,
  type AlarmContext,
  type PrayerAlert,
  type ReminderPeriod,
} from './createAlarms';
import { listUpcomingPrayers } from '../prayer/prayerEvents';
import { PRAYERS, type Prayer, type PrayerSettings } from '../prayer/prayerSettings';
import { MINUTE_MS, type Instant, type TimeOfDay } from '../time/civilDate';

const PLAN_DAY_COUNT = 7;
/** One slot stays free for a test alarm. */
const IOS_PLAN_LIMIT = IOS_PENDING_LIMIT - 1;
/** The renewal notice follows the last planned Dhuhr: in daytime, after its adhan, before any alarm is missed. */
const RENEWAL_DELAY_MS = 15 * MINUTE_MS;
const REMINDER_PERIODS: ReminderPeriod[] = ['morning', 'evening'];

export interface PlanInput extends AlarmContext {
  now: Instant;
  settings: PrayerSettings | null;
  reminders: Record<ReminderPeriod, TimeOfDay | null>;
  deviceTimeZone: string;
}

function planReminders({ reminders, deviceTimeZone, texts }: PlanInput): Alarm[] {
  return REMINDER_PERIODS.flatMap((period) => {
    const timeOfDay = reminders[period];
    return timeOfDay ? createReminderAlarm(period, timeOfDay, deviceTimeZone, texts) : [];
  });
}

/** Returns every alarm that should be pending at `input.now`, with the prayers first and in time order. */
export function planAlarms(input: PlanInput): Alarm[] {
  const { settings, now, texts } = input;
  if (!settings) return planReminders(input);

  const events = listUpcomingPrayers(settings, now, PLAN_DAY_COUNT);
  const alerts = Object.fromEntries(
    PRAYERS.map((prayer) => [prayer, createPrayerAlert(input, settings, prayer)]),
  ) as Record<Prayer, PrayerAlert>;
  const lastDhuhrTime = Math.max(
    ...events.filter(({ prayer }) => prayer === 'dhuhr').map(({ time }) => time),
  );
  const alarms = [
    ...events.map((event) => createPrayerAlarm(event, alerts[event.prayer], texts)),
    ...planReminders(input),
    createRenewalAlarm(lastDhuhrTime + RENEWAL_DELAY_MS, texts),
  ];

  // The remaining slots complete the nearest adhans. An adhan gets all of its segments or only the first.
  for (const event of events) {
    const alert = alerts[event.prayer];
    if (alarms.length + alert.continuations.length > IOS_PLAN_LIMIT) break;
    alarms.push(...createSegmentAlarms(event, alert, texts));
  }
  return alarms;
}

export function listAdhanTimes(plan: Alarm[]): Instant[] {
  return plan.flatMap(({ kind, sound, trigger }) =>
    kind === 'prayer' && sound.type === 'adhan' && trigger.type === 'instant' ? trigger.time : [],
  );
}
