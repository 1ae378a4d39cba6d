import { createEmptyContent } from './createEmptyContent';
import { createDeepLink, type WidgetContext } from './widgetContext';
import type { WidgetEntry } from '../../domain/widget/widgetSnapshot';
import type { LastPlayed } from '../playback/lastPlayed';

/** The ayah is left out, so that playback publishes once a surah. */
export type LastTrack = Pick<LastPlayed, 'reciter' | 'surah'>;

export function createListeningEntries(
  track: LastTrack | null,
  { now, language, t, formatter }: WidgetContext,
): WidgetEntry[] {
  if (!track) return [{ startsAt: now, content: createEmptyContent('listening', t) }];
  const content = {
    url: createDeepLink('player?resume=1'),
    title: t('widgets.listening.name'),
    headline: formatter.formatSurahName(track.surah),
    detail: track.reciter.name[language],
    note: t('widgets.listening.resume'),
  };
  return [{ startsAt: now, content }];
}
