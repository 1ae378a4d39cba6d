import { useMemo } from 'react';

import { useNow } from '@/providers/useClock';
import { findNextPrayer, type PrayerEvent } from '@/src/core/domain/prayer/prayerEvents';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import { MINUTE_MS, type Instant } from '@/src/core/domain/time/civilDate';

/** Re-renders its caller once a minute, which is the resolution of prayer times. */
export function useNextPrayer(settings: PrayerSettings): { now: Instant; nextPrayer: PrayerEvent } {
  const now = useNow(MINUTE_MS);
  return useMemo(() => ({ now, nextPrayer: findNextPrayer(settings, now) }), [settings, now]);
}
