import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from '../time/civilDate';

/** iOS keeps at most this many pending notifications, and which ones survive an overflow is unspecified. */
export const IOS_PENDING_LIMIT = 64;

export const TEST_ALARM_ID = 'test';

export type AlarmPlatform = 'ios' | 'android';

/** One local notification. It travels inside the notification, so it is validated when it comes back. */
export const alarmSchema = z.object({
  /** Scheduling an id that is pending replaces that alarm. */
  id: z.string(),
  /** A `segment` continues the adhan of a `prayer` alarm on iOS. */
  kind: z.enum(['prayer', 'segment', 'renewal', 'reminder']),
  trigger: z.discriminatedUnion('type', [
    z.object({ type: z.literal('instant'), time: instantSchema }),
    // Android fixes the next occurrence when it is scheduled, so a new `timeZone` must change the alarm.
    z.object({ type: z.literal('daily'), timeOfDay: timeOfDaySchema, timeZone: z.string() }),
  ]),
  title: z.string(),
  body: z.string(),
  /** The route that a tap opens. */
  url: z.enum(['/prayer', '/hisn/morning', '/hisn/evening']),
  sound: z.discriminatedUnion('type', [
    z.object({ type: z.literal('adhan'), voiceId: z.string(), fileName: z.string() }),
    z.object({ type: z.literal('default') }),
    z.object({ type: z.literal('none') }),
  ]),
  playsWhenSilent: z.boolean(),
  /** An Android channel keeps its first sound and audio usage for good, so `id` includes both. */
  channel: z.object({ id: z.string(), name: z.string() }),
});

export type Alarm = z.infer<typeof alarmSchema>;
