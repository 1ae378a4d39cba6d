import { createPrayerSettings } from '@/src/core/domain/prayer/applyLocation';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import type { Services } from '@/src/core/infrastructure/createServices';

/** The time zone of `FakeClock`. */
const DEVICE_TIME_ZONE = 'Europe/London';

export const LONDON = createPrayerSettings(
  {
    lat: 51.5074,
    lon: -0.1278,
    cityLabel: 'London',
    cityLabelArabic: 'لندن',
    countryCode: 'GB',
    timezone: 'Europe/London',
  },
  DEVICE_TIME_ZONE,
);

export const MAKKAH = createPrayerSettings(
  {
    lat: 21.4266,
    lon: 39.8256,
    cityLabel: 'Makkah',
    cityLabelArabic: 'مكة المكرمة',
    countryCode: 'SA',
    timezone: 'Asia/Riyadh',
  },
  DEVICE_TIME_ZONE,
);

export const NEW_YORK = createPrayerSettings(
  {
    lat: 40.7128,
    lon: -74.006,
    cityLabel: 'New York',
    cityLabelArabic: 'نيويورك',
    countryCode: 'US',
    timezone: 'America/New_York',
  },
  DEVICE_TIME_ZONE,
);

/** With the middle-of-the-night rule, Isha falls after midnight from May. */
export const BERLIN: PrayerSettings = {
  ...LONDON,
  lat: 52.5186,
  lon: 13.4092,
  cityLabel: 'Berlin',
  cityLabelArabic: 'برلين',
  countryCode: 'DE',
  timezone: 'Europe/Berlin',
  highLat: 'middle',
};

/** Returns a `seed` for `launchApp`. */
export function seedLocation(settings: PrayerSettings) {
  return (services: Services) => services.repositories.prayerSettings.saveSettings(settings);
}
