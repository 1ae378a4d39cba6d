import type { useLocale } from '@/providers/LanguageProvider';
import type { KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import type { IdlePhase, Portion } from '@/src/core/domain/khatma/portion';

type Locale = ReturnType<typeof useLocale>;

export function formatPortionPages({ firstPage, lastPage }: Portion, { t }: Locale): string {
  if (firstPage === lastPage) return t('common.page', { page: firstPage });
  return t('khatma.pageRange', { firstPage, lastPage });
}

/** Describes a plan that has no portion today. */
export function describePhase(
  plan: KhatmaPlan,
  phase: IdlePhase,
  { t, formatter }: Locale,
): { title: string; message: string } {
  const values = {
    page: plan.currentPage,
    date: formatter.formatDate(phase === 'upcoming' ? plan.startDate : plan.statusDate, 'dayMonth'),
  };
  return {
    title: t(`khatma.phase.${phase}.title`, values),
    message: t(`khatma.phase.${phase}.message`, values),
  };
}
