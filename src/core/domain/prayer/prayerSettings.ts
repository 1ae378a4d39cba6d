import { z } from 'zod';

import type { Language } from '../preferences/preferences';
import { getUtcOffsetMs } from '../time/timeZone';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The rows of a day's table. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const METHODS = [
  'MWL',
  'ISNA',
  'UmmAlQura',
  'Egypt',
  'Karachi',
  'Tehran',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Turkey',
] as const;
export type Method = (typeof METHODS)[number];

export const ASR_RULES = ['standard', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = ['middle', 'seventh', 'angle'] as const;
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const ALERT_MODES = ['adhan', 'beep', 'silent'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const MAX_OFFSET_MINUTES = 30;
export const MAX_HIJRI_ADJUSTMENT_DAYS = 2;

const nameSchema = z.string().min(1).max(200);

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    return Number.isFinite(getUtcOffsetMs(0, timeZone));
  } catch {
    return false;
  }
}

export const prayerSettingsSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  cityLabel: nameSchema,
  cityLabelArabic: nameSchema.nullable(),
  countryCode: z.string().length(2),
  timezone: nameSchema.refine(isKnownTimeZone, 'timezone must be an IANA time zone'),
  /** The phone's time zone when the user last chose or confirmed the location. */
  deviceTimezone: nameSchema,
  method: z.enum(METHODS),
  asr: z.enum(ASR_RULES),
  highLat: z.enum(HIGH_LATITUDE_RULES),
  /** Minutes added to each calculated time. */
  offsets: z.record(z.enum(TIME_NAMES), z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES)),
  hijriAdjustmentDays: z.int().min(-MAX_HIJRI_ADJUSTMENT_DAYS).max(MAX_HIJRI_ADJUSTMENT_DAYS),
  /** Null, or a voice that this build lacks, selects the first bundled voice. */
  muezzinId: nameSchema.nullable(),
  fajrMuezzinId: nameSchema.nullable(),
  alertMode: z.record(z.enum(PRAYERS), z.enum(ALERT_MODES)),
  /** Android only: the alert uses the alarm stream, which the silent ringer does not mute. */
  playsWhenSilent: z.record(z.enum(PRAYERS), z.boolean()),
});

export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;

export type PrayerLocation = Pick<
  PrayerSettings,
  'lat' | 'lon' | 'cityLabel' | 'cityLabelArabic' | 'countryCode' | 'timezone'
>;

export function getCityLabel({ cityLabel, cityLabelArabic }: PrayerLocation, language: Language): string {
  return language === 'ar' ? (cityLabelArabic ?? cityLabel) : cityLabel;
}
