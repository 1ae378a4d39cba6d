import fc from 'fast-check';

import {
  ALERT_MODES,
  ASR_RULES,
  HIGH_LATITUDE_RULES,
  METHODS,
  PRAYERS,
  TIME_NAMES,
  type PrayerSettings,
} from '@/src/core/domain/prayer/prayerSettings';
import { FAKE_VOICES } from '@/test/fakes/prayer';

import { LONDON } from './prayerLocations';

function createRecord<Key extends string, Value>(keys: readonly Key[], value: fc.Arbitrary<Value>) {
  return fc.record(Object.fromEntries(keys.map((key) => [key, value]))) as fc.Arbitrary<Record<Key, Value>>;
}

/** Returns the nautical time zone of `lon`. The sign in an Etc name is inverted. */
function getTimeZone(lon: number) {
  const hours = Math.round(lon / 15);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

const voiceId = fc.constantFrom(null, 'not-bundled', ...FAKE_VOICES.map(({ id }) => id));

/** Any valid settings, anywhere on Earth. */
export const arbitrarySettings: fc.Arbitrary<PrayerSettings> = fc
  .record({
    lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
    method: fc.constantFrom(...METHODS),
    asr: fc.constantFrom(...ASR_RULES),
    highLat: fc.constantFrom(...HIGH_LATITUDE_RULES),
    offsets: createRecord(TIME_NAMES, fc.integer({ min: -30, max: 30 })),
    hijriAdjustmentDays: fc.integer({ min: -2, max: 2 }),
    muezzinId: voiceId,
    fajrMuezzinId: voiceId,
    alertMode: createRecord(PRAYERS, fc.constantFrom(...ALERT_MODES)),
    playsWhenSilent: createRecord(PRAYERS, fc.boolean()),
  })
  .map((values) => ({ ...LONDON, ...values, timezone: getTimeZone(values.lon) }));
