import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

import { LinkRow } from './LinkRow';

export function WorshipSection(): ReactNode {
  const { t, formatter } = useLocale();
  const reminderTimes = [usePreference('morningReminder'), usePreference('eveningReminder')]
    .filter((time) => time !== null)
    .map((time) => formatter.formatTimeOfDay(time));
  return (
    <Section title={t('settings.sections.worship')}>
      <LinkRow name="prayerSettings" />
      <LinkRow
        name="reminders"
        value={reminderTimes.length > 0 ? formatter.joinDetails(...reminderTimes) : t('settings.off')}
      />
      <LinkRow name="qibla" />
      <LinkRow name="misbaha" />
    </Section>
  );
}
