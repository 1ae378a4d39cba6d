import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoLocationState } from '@/components/prayer/NoLocationState';
import { PrayerTimes } from '@/components/prayer/PrayerTimes';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { getCityLabel } from '@/src/core/domain/prayer/prayerSettings';

export default function PrayerScreen(): ReactNode {
  const { t, language, formatter } = useLocale();
  const query = usePrayerSettings();
  const subtitle = query.data
    ? formatter.joinDetails(getCityLabel(query.data, language), t(`prayer.methods.${query.data.method}`))
    : undefined;

  return (
    <Screen>
      <TabHeader
        title={t('prayer.title')}
        subtitle={subtitle}
        actions={
          <>
            <IconButton
              icon="compass"
              accessibilityLabel={t('prayer.qibla')}
              onPress={() => router.navigate('/qibla')}
            />
            <IconButton
              icon="sliders"
              accessibilityLabel={t('prayer.settings.title')}
              onPress={() => router.navigate('/prayer-settings')}
            />
          </>
        }
      />
      <QueryView query={query}>
        {(settings) => (
          <ScreenScrollView>
            {settings ? <PrayerTimes settings={settings} /> : <NoLocationState />}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
