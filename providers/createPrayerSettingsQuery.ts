import type { UseQueryOptions } from '@tanstack/react-query';

import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import type { Repositories } from '@/src/core/infrastructure/repositories/createRepositories';

export const PRAYER_SETTINGS_QUERY_ROOT = 'prayerSettings';

/** The one query of the prayer settings, shared by providers and hooks. */
export function createPrayerSettingsQuery(
  repositories: Repositories,
): UseQueryOptions<PrayerSettings | null> {
  return { queryKey: [PRAYER_SETTINGS_QUERY_ROOT], queryFn: () => repositories.prayerSettings.getSettings() };
}
