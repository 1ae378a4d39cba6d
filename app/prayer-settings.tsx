import type { ReactNode } from 'react';

import { AdhanSettings } from '@/components/adhan/AdhanSettings';
import { NotificationsBanner } from '@/components/adhan/NotificationsBanner';
import { NoLocationState } from '@/components/prayer/NoLocationState';
import { CalculationSettings } from '@/components/prayer/settings/CalculationSettings';
import { HijriSettings } from '@/components/prayer/settings/HijriSettings';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useSilentModeNote } from '@/hooks/adhan/useSilentModeNote';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';

export default function PrayerSettingsScreen(): ReactNode {
  const { t } = useLocale();
  const silentModeNote = useSilentModeNote();
  return (
    <Screen>
      <StackHeader title={t('prayer.settings.title')} />
      <QueryView query={usePrayerSettings()}>
        {(settings) => (
          <ScreenScrollView>
            {settings ? (
              <>
                <NotificationsBanner note={silentModeNote} />
                <CalculationSettings settings={settings} />
                <AdhanSettings settings={settings} />
                <HijriSettings settings={settings} />
              </>
            ) : (
              <NoLocationState />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
