import type { Translate } from '@/locales/getTranslate';

import type { Formatter } from '../../domain/format/Formatter';
import type { Language } from '../../domain/preferences/preferences';
import type { Instant } from '../../domain/time/civilDate';

/** Today and the seven days after it. */
export const COVERED_DAY_COUNT = 8;

const LINK_PREFIX = 'qurancompanion://';

export interface WidgetContext {
  now: Instant;
  /** The phone's time zone. */
  timeZone: string;
  language: Language;
  t: Translate;
  formatter: Formatter;
}

export function createDeepLink(path: string): string {
  return `${LINK_PREFIX}/${path}`;
}

export function getDeepLinkPath(url: string): string {
  return url.slice(LINK_PREFIX.length);
}
