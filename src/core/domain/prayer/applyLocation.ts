import type { HighLatitudeRule, Method, PrayerLocation, PrayerSettings } from './prayerSettings';

const HIGH_LATITUDE_DEGREES = 48;

export const ZERO_OFFSETS = { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };

const METHODS_BY_COUNTRY: Partial<Record<string, Method>> = {
  US: 'ISNA',
  CA: 'ISNA',
  SA: 'UmmAlQura',
  YE: 'UmmAlQura',
  EG: 'Egypt',
  LY: 'Egypt',
  PS: 'Egypt',
  SD: 'Egypt',
  AF: 'Karachi',
  BD: 'Karachi',
  IN: 'Karachi',
  PK: 'Karachi',
  IR: 'Tehran',
  AE: 'Dubai',
  KW: 'Kuwait',
  QA: 'Qatar',
  BN: 'Singapore',
  ID: 'Singapore',
  MY: 'Singapore',
  SG: 'Singapore',
  TR: 'Turkey',
};

function getDefaultMethod({ countryCode }: PrayerLocation): Method {
  return METHODS_BY_COUNTRY[countryCode] ?? 'MWL';
}

function getDefaultHighLatitudeRule({ lat }: PrayerLocation): HighLatitudeRule {
  return Math.abs(lat) > HIGH_LATITUDE_DEGREES ? 'angle' : 'middle';
}

export function createPrayerSettings(location: PrayerLocation, deviceTimezone: string): PrayerSettings {
  return {
    ...location,
    deviceTimezone,
    method: getDefaultMethod(location),
    asr: 'standard',
    highLat: getDefaultHighLatitudeRule(location),
    offsets: ZERO_OFFSETS,
    hijriAdjustmentDays: 0,
    muezzinId: null,
    fajrMuezzinId: null,
    alertMode: { fajr: 'adhan', dhuhr: 'adhan', asr: 'adhan', maghrib: 'adhan', isha: 'adhan' },
    playsWhenSilent: { fajr: true, dhuhr: false, asr: false, maghrib: false, isha: false },
  };
}

/**
 * Returns `settings` moved to `location`. The method and the high-latitude rule follow the new location's
 * defaults, unless the user had chosen something other than the previous location's.
 */
export function applyLocation(
  settings: PrayerSettings | null,
  location: PrayerLocation,
  deviceTimezone: string,
): PrayerSettings {
  const defaults = createPrayerSettings(location, deviceTimezone);
  if (!settings) return defaults;

  const { method, highLat } = settings;
  return {
    ...settings,
    ...location,
    deviceTimezone,
    method: method === getDefaultMethod(settings) ? defaults.method : method,
    highLat: highLat === getDefaultHighLatitudeRule(settings) ? defaults.highLat : highLat,
  };
}

/** Returns true when the phone has entered a time zone in which the user has not confirmed the location. */
export function hasTimeZoneChanged(settings: PrayerSettings, deviceTimezone: string): boolean {
  return deviceTimezone !== settings.timezone && deviceTimezone !== settings.deviceTimezone;
}
