import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { NoLocationState } from '@/components/prayer/NoLocationState';
import { QiblaFinder } from '@/components/qibla/QiblaFinder';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingView } from '@/components/ui/LoadingView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useLocale } from '@/providers/LanguageProvider';
import { getCityLabel } from '@/src/core/domain/prayer/prayerSettings';

/** A heading is the direction of the phone's top edge in portrait. */
const SCREEN_OPTIONS = { orientation: 'portrait_up' } as const;

export default function QiblaScreen(): ReactNode {
  const { t, language } = useLocale();
  const query = usePrayerSettings();
  useScreenAwake();

  const placeholder = (
    <LoadingView className="mt-24 h-72 w-72 self-center rounded-full border-[14px] border-track" />
  );

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StackHeader
        title={t('qibla.title')}
        subtitle={query.data ? getCityLabel(query.data, language) : undefined}
        actions={
          query.data && (
            <IconButton
              icon="map-pin"
              accessibilityLabel={t('qibla.changeLocation')}
              onPress={() => router.navigate('/location')}
            />
          )
        }
      />
      <QueryView query={query} placeholder={placeholder}>
        {(settings) => (
          <ScreenScrollView>
            {settings ? (
              <QiblaFinder coordinates={settings} />
            ) : (
              <NoLocationState message={t('qibla.noLocation')} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
