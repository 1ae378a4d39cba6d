import { createPrayerSettings } from '@/src/core/domain/prayer/applyLocation';
import type { PrayerLocation } from '@/src/core/domain/prayer/prayerSettings';

import { registerDevAction } from '../controls/registry';

const LOCATIONS: PrayerLocation[] = [
  {
    lat: 51.5074,
    lon: -0.1278,
    cityLabel: 'London',
    cityLabelArabic: 'لندن',
    countryCode: 'GB',
    timezone: 'Europe/London',
  },
  {
    lat: 21.4266,
    lon: 39.8256,
    cityLabel: 'Makkah',
    cityLabelArabic: 'مكة المكرمة',
    countryCode: 'SA',
    timezone: 'Asia/Riyadh',
  },
  {
    lat: 69.6489,
    lon: 18.9551,
    cityLabel: 'Tromsø',
    cityLabelArabic: null,
    countryCode: 'NO',
    timezone: 'Europe/Oslo',
  },
];

for (const location of LOCATIONS) {
  registerDevAction(`Set location to ${location.cityLabel}`, ({ repositories, clock }) =>
    repositories.prayerSettings.saveSettings(createPrayerSettings(location, clock.getTimeZone())),
  );
}
