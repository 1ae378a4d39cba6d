import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/headers';
import { SettingsRow } from '@/components/ui/rows';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { openReminders } from '@/hooks/adhkar/hisnLinks';
import { useSectionTitle } from '@/hooks/adhkar/useHisn';
import { useLocale } from '@/providers/LanguageProvider';
import { DAILY_CHAPTER } from '@/src/core/domain/adhkar/hisn';

import { DailyAdhkarCards } from './DailyAdhkarCards';

/** The book has one chapter for morning and evening. They count separately, so this view offers both. */
export function DailyChapterView(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <StackHeader title={useSectionTitle(DAILY_CHAPTER)} />
      <ScreenScrollView>
        <DailyAdhkarCards />
        <Section>
          <SettingsRow icon="bell" label={t('adhkar.reminders.title')} onPress={openReminders} />
        </Section>
      </ScreenScrollView>
    </>
  );
}
