import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useTestAlarm } from '@/hooks/adhan/useTestAlarm';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

import { SilentModeRow } from './SilentModeRow';
import { VoiceRow } from './VoiceRow';

export function AdhanSettings({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t } = useLocale();
  const { platform } = useServices().scheduler;
  const scheduleTestAlarm = useTestAlarm(settings);
  return (
    <>
      <Section title={t('adhan.title')}>
        <VoiceRow settings={settings} setting="muezzinId" />
        <VoiceRow settings={settings} setting="fajrMuezzinId" />
        {platform === 'android' && <SilentModeRow settings={settings} />}
      </Section>
      <Section footer={t(`adhan.platformNotes.${platform}`)}>
        <ActionRow icon="bell" label={t('adhan.test.regular')} onPress={() => scheduleTestAlarm('dhuhr')} />
        <ActionRow icon="bell" label={t('adhan.test.fajr')} onPress={() => scheduleTestAlarm('fajr')} />
      </Section>
    </>
  );
}
