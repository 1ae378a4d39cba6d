import type { ReactNode } from 'react';

import { LocationPicker } from '@/components/prayer/location/LocationPicker';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { goBack } from '@/hooks/goBack';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { getCityLabel, type PrayerLocation } from '@/src/core/domain/prayer/prayerSettings';

export default function LocationScreen(): ReactNode {
  const { t, language } = useLocale();
  const { showToast } = useFeedback();
  const { data: settings } = usePrayerSettings();

  function handleSaved(location: PrayerLocation): void {
    showToast({ message: t('prayer.location.saved', { city: getCityLabel(location, language) }) });
    goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={t('prayer.location.title')}
        subtitle={settings ? getCityLabel(settings, language) : undefined}
      />
      <ScreenScrollView>
        <LocationPicker hasSuggestions onSaved={handleSaved} />
      </ScreenScrollView>
    </Screen>
  );
}
