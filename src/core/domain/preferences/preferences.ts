import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from '../time/civilDate';

export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 2;

export const preferencesSchema = z.object({
  language: z.enum(['ar', 'en']),
  theme: z.enum(['light', 'dark', 'system']),
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  readMode: z.enum(['paged', 'scroll']),
  /** `text` reflows each page in the Hafs font, which scales; `print` draws the printed lines. */
  pageStyle: z.enum(['print', 'text']),
  morningReminder: timeOfDaySchema.nullable(),
  eveningReminder: timeOfDaySchema.nullable(),
  librarySort: z.enum(['date', 'mushaf']),
  searchSpelling: z.enum(['plain', 'uthmani']),
  isBeadSoundMuted: z.boolean(),
  isOnboardingComplete: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Language = Preferences['language'];

export function createDefaultPreferences(deviceLanguageCode: string | null): Preferences {
  return {
    language: deviceLanguageCode === 'ar' ? 'ar' : 'en',
    theme: 'system',
    textScale: MIN_TEXT_SCALE,
    readMode: 'paged',
    pageStyle: 'print',
    morningReminder: null,
    eveningReminder: null,
    librarySort: 'date',
    searchSpelling: 'plain',
    isBeadSoundMuted: false,
    isOnboardingComplete: false,
    lastBackupAt: null,
  };
}
