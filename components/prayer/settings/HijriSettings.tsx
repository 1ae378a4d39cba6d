import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useHijriDateText } from '@/hooks/prayer/useHijriDate';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { MAX_HIJRI_ADJUSTMENT_DAYS, type PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

import { StepperRow } from './StepperRow';

export function HijriSettings({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t } = useLocale();
  const updateSettings = useUpdatePrayerSettings();
  const hijriText = useHijriDateText(useToday(settings.timezone));
  return (
    <Section title={t('prayer.settings.hijri')} footer={t('prayer.settings.hijriHint')}>
      <StepperRow
        label={t('common.today')}
        description={hijriText}
        value={settings.hijriAdjustmentDays}
        limit={MAX_HIJRI_ADJUSTMENT_DAYS}
        decreaseLabel={t('prayer.settings.dayEarlier')}
        increaseLabel={t('prayer.settings.dayLater')}
        onStep={(getNextValue) =>
          updateSettings((stored) => ({ hijriAdjustmentDays: getNextValue(stored.hijriAdjustmentDays) }))
        }
      />
    </Section>
  );
}
