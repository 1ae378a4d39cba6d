import { getTranslate } from '@/locales/getTranslate';
import { createAppearance } from '@/src/core/application/widget/createAppearance';
import { createListeningEntries } from '@/src/core/application/widget/createListeningEntries';
import { createPrayerEntries } from '@/src/core/application/widget/createPrayerEntries';
import { createReadingEntries } from '@/src/core/application/widget/createReadingEntries';
import type { WidgetContext } from '@/src/core/application/widget/widgetContext';
import { Formatter } from '@/src/core/domain/format/Formatter';
import { createPlan } from '@/src/core/domain/khatma/planChanges';
import type { Language, Preferences } from '@/src/core/domain/preferences/preferences';
import type { WidgetKind, WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';

import { MAKKAH } from './prayerLocations';

export const SAMPLE_PLAN = createPlan(
  '3f2b8a52-6f0e-4c59-9d0a-1b6c1e7f4a10',
  { startPage: 1, startDate: '2027-01-10', endDate: '2027-02-08' },
  '2027-01-10',
);

export const SAMPLE_TRACK = {
  reciter: { id: 'test-reciter', name: { en: 'Test reciter', ar: 'قارئ تجريبي' } },
  surah: 36,
};

export function createWidgetContext(
  isoInstant = '2027-01-10T12:00:00Z',
  language: Language = 'en',
): WidgetContext {
  return {
    now: Date.parse(isoInstant),
    timeZone: 'Europe/London',
    language,
    t: getTranslate(language),
    formatter: new Formatter(language, true),
  };
}

export function createSampleSnapshot(
  kind: WidgetKind,
  { language = 'en', theme = 'system', isEmpty = false }: Partial<Preferences & { isEmpty: boolean }> = {},
): WidgetSnapshot {
  const context = createWidgetContext(undefined, language);
  const reading = isEmpty ? { page: null, plans: [] } : { page: 562, plans: [SAMPLE_PLAN] };
  const entries = {
    prayer: createPrayerEntries(isEmpty ? null : MAKKAH, context),
    reading: createReadingEntries(reading, context),
    listening: createListeningEntries(isEmpty ? null : SAMPLE_TRACK, context),
  }[kind];
  return { appearance: createAppearance(kind, { language, theme }), entries };
}
