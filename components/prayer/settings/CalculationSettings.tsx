import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import {
  ASR_RULES,
  getCityLabel,
  HIGH_LATITUDE_RULES,
  type PrayerSettings,
} from '@/src/core/domain/prayer/prayerSettings';

import { ChoiceRow } from './ChoiceRow';
import { MethodRow } from './MethodRow';
import { OffsetsRow } from './OffsetsRow';

export function CalculationSettings({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t, language } = useLocale();
  const updateSettings = useUpdatePrayerSettings();
  return (
    <Section title={t('prayer.settings.calculation')}>
      <SettingsRow
        icon="map-pin"
        label={t('prayer.location.title')}
        description={getCityLabel(settings, language)}
        onPress={() => router.navigate('/location')}
      />
      <MethodRow selectedMethod={settings.method} />
      <ChoiceRow
        icon="mc:weather-partly-cloudy"
        title={t('prayer.settings.asr')}
        options={ASR_RULES.map((value) => ({
          value,
          label: t(`prayer.asrRules.${value}.label`),
          description: t(`prayer.asrRules.${value}.description`),
        }))}
        value={settings.asr}
        onChange={(asr) => updateSettings({ asr })}
      />
      <ChoiceRow
        icon="sunset"
        title={t('prayer.settings.highLat')}
        hint={t('prayer.settings.highLatHint')}
        options={HIGH_LATITUDE_RULES.map((value) => ({
          value,
          label: t(`prayer.highLatRules.${value}.label`),
          description: t(`prayer.highLatRules.${value}.description`),
        }))}
        value={settings.highLat}
        onChange={(highLat) => updateSettings({ highLat })}
      />
      <OffsetsRow settings={settings} />
    </Section>
  );
}
