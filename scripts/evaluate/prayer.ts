import { z } from 'zod';

import { createPrayerSettings } from '@/src/core/domain/prayer/applyLocation';
import { calculatePrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import { prayerSettingsSchema, TIME_NAMES } from '@/src/core/domain/prayer/prayerSettings';
import { civilDateSchema } from '@/src/core/domain/time/civilDate';

import type { EvaluatorFactory } from './types';

const UNNAMED_LOCATION = { cityLabel: 'Unnamed', cityLabelArabic: null, countryCode: 'ZZ' };

const inputSchema = z.object({
  ...prayerSettingsSchema.pick({
    lat: true,
    lon: true,
    timezone: true,
    method: true,
    asr: true,
    highLat: true,
  }).shape,
  date: civilDateSchema,
});

export const createPrayerEvaluator: EvaluatorFactory = () => (input) => {
  const { date, method, asr, highLat, ...position } = inputSchema.parse(input);
  const defaults = createPrayerSettings({ ...UNNAMED_LOCATION, ...position }, position.timezone);
  const { times } = calculatePrayerDay({ ...defaults, method, asr, highLat }, date);
  return Object.fromEntries(TIME_NAMES.map((name) => [name, new Date(times[name]).toISOString()]));
};
