import { useMemo } from 'react';

import { usePlans } from '@/hooks/khatma/usePlans';
import { useReadingPosition } from '@/hooks/mushaf/useReadingPosition';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference, useServices } from '@/providers/ServicesProvider';
import { createAppearance } from '@/src/core/application/widget/createAppearance';
import { createListeningEntries } from '@/src/core/application/widget/createListeningEntries';
import { createPrayerEntries } from '@/src/core/application/widget/createPrayerEntries';
import { createReadingEntries } from '@/src/core/application/widget/createReadingEntries';
import type { WidgetContext } from '@/src/core/application/widget/widgetContext';
import type { WidgetEntry, WidgetKind, WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';

import { useLastTrack } from './useLastTrack';

export type SnapshotFactory = () => WidgetSnapshot;

/** `createEntries` must be a module-level function. */
function useSnapshotFactory<Source>(
  kind: WidgetKind,
  source: Source | undefined,
  createEntries: (source: Source, context: WidgetContext) => WidgetEntry[],
): SnapshotFactory | null {
  const { clock } = useServices();
  const { t, formatter, language } = useLocale();
  const theme = usePreference('theme');
  return useMemo(() => {
    if (source === undefined) return null;
    return () => {
      const context = { now: clock.getTime(), timeZone: clock.getTimeZone(), language, t, formatter };
      return {
        appearance: createAppearance(kind, { language, theme }),
        entries: createEntries(source, context),
      };
    };
  }, [kind, source, createEntries, clock, language, t, formatter, theme]);
}

/**
 * Returns a factory for each widget, or null while its data loads. A factory changes only with its own data,
 * the language or the theme, and computes nothing until it is called.
 */
export function useSnapshotFactories(): Record<WidgetKind, SnapshotFactory | null> {
  const { data: position } = useReadingPosition();
  const { data: plans } = usePlans();
  const reading = useMemo(
    () => (position !== undefined && plans ? { page: position?.page ?? null, plans } : undefined),
    [position, plans],
  );
  return {
    prayer: useSnapshotFactory('prayer', usePrayerSettings().data, createPrayerEntries),
    reading: useSnapshotFactory('reading', reading, createReadingEntries),
    listening: useSnapshotFactory('listening', useLastTrack().data, createListeningEntries),
  };
}
