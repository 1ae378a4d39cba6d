import type { ReactNode } from 'react';

import { NotificationsBanner } from '@/components/adhan/NotificationsBanner';
import { ReminderSection } from '@/components/adhkar/ReminderSection';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { DAILY_SECTIONS } from '@/src/core/domain/adhkar/hisn';

export default function RemindersScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('adhkar.reminders.title')} />
      <ScreenScrollView>
        <Text size={14} color="muted" className="px-1">
          {t('adhkar.reminders.intro')}
        </Text>
        <NotificationsBanner />
        {DAILY_SECTIONS.map((section) => (
          <ReminderSection key={section} section={section} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
