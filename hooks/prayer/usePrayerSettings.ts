import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { createPrayerSettingsQuery, PRAYER_SETTINGS_QUERY_ROOT } from '@/providers/createPrayerSettingsQuery';
import { useServices } from '@/providers/ServicesProvider';
import { applyLocation } from '@/src/core/domain/prayer/applyLocation';
import type { PrayerLocation, PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

type SettingsChanges = Partial<PrayerSettings>;
type SettingsUpdate = SettingsChanges | ((stored: PrayerSettings) => SettingsChanges);

/** The data is null until the user has set a location. */
export function usePrayerSettings(): UseQueryResult<PrayerSettings | null> {
  return useQuery(createPrayerSettingsQuery(useServices().repositories));
}

/** Pass a function for a change that depends on the stored value, since a rendered value can be one write behind. */
export function useUpdatePrayerSettings(): (update: SettingsUpdate) => void {
  const { repositories } = useServices();
  return useWriteMutation([PRAYER_SETTINGS_QUERY_ROOT], (update: SettingsUpdate) =>
    repositories.prayerSettings.updateSettings(
      (stored) => stored && { ...stored, ...(typeof update === 'function' ? update(stored) : update) },
    ),
  ).mutate;
}

export function useSaveLocation(): UseMutationResult<void, Error, PrayerLocation> {
  const { repositories, clock } = useServices();
  return useWriteMutation([PRAYER_SETTINGS_QUERY_ROOT], (location: PrayerLocation) =>
    repositories.prayerSettings.updateSettings((stored) =>
      applyLocation(stored, location, clock.getTimeZone()),
    ),
  );
}
