import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { addDays, type CivilDate } from '@/src/core/domain/time/civilDate';

/** `nextDueDate` is null when there is no card at all. */
export function NoCardsState({
  title,
  nextDueDate,
}: {
  title: string;
  nextDueDate: CivilDate | null;
}): ReactNode {
  const { t, formatter } = useLocale();
  const today = useToday();

  function getMessage(): string {
    if (nextDueDate === null) return t('words.noCardsHint');
    if (nextDueDate === addDays(today, 1)) return t('words.nextReviewTomorrow');
    return t('words.nextReview', { date: formatter.formatDate(nextDueDate, 'weekdayDayMonth') });
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon={nextDueDate ? 'check' : 'layers'}
        title={title}
        message={getMessage()}
        action={{ label: t('words.startReciting'), onPress: () => router.dismissTo('/recite') }}
      />
    </ScreenScrollView>
  );
}
