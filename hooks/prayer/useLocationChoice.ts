import { useMutation } from '@tanstack/react-query';

import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { findCurrentLocation, type LocationFailure } from '@/src/core/application/prayer/findCurrentLocation';
import { isKnownTimeZone, type PrayerLocation } from '@/src/core/domain/prayer/prayerSettings';

import { useSaveLocation } from './usePrayerSettings';

export interface LocationChoice {
  isLocating: boolean;
  failure: LocationFailure | null;
  chooseCurrentLocation(): void;
  chooseLocation(location: PrayerLocation): void;
}

/** Saves a location from GPS or from the city list. Leaving the screen discards a GPS fix that is pending. */
export function useLocationChoice(onSaved: (location: PrayerLocation) => void): LocationChoice {
  const { locator, clock, repositories } = useServices();
  const { showToast } = useFeedback();
  const { t } = useLocale();
  const saveLocation = useSaveLocation();
  const gps = useMutation({
    mutationFn: () => findCurrentLocation({ locator, clock, cities: repositories.cities }),
  });

  function chooseLocation(location: PrayerLocation): void {
    // A fix that arrives later must not replace this choice.
    gps.reset();
    if (isKnownTimeZone(location.timezone)) {
      saveLocation.mutate(location, { onSuccess: () => onSaved(location) });
    } else {
      showToast({ message: t('prayer.location.unsupportedTimeZone') });
    }
  }

  function chooseCurrentLocation(): void {
    gps.mutate(undefined, { onSuccess: ({ location }) => location && chooseLocation(location) });
  }

  const failure = gps.isError ? 'timeout' : (gps.data?.failure ?? null);
  return { isLocating: gps.isPending, failure, chooseCurrentLocation, chooseLocation };
}
