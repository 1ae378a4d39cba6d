import type { ReactNode } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { countPlanDays, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { getPageRange } from '@/src/core/domain/quran/quranIndex';

interface PlanPreviewProps {
  /** Null while the form has an error. */
  plan: KhatmaPlan | null;
  requestedPageCount: number | null;
}

export function PlanPreview({ plan, requestedPageCount }: PlanPreviewProps): ReactNode {
  const { t, formatter } = useLocale();
  return (
    <HeroCard accessible aria-live="polite" className="min-h-[132px] justify-center gap-0.5 p-5">
      <Text size={13} weight="medium" color="onHeroMuted">
        {t('khatma.form.preview')}
      </Text>
      {plan ? (
        <>
          <Text size={24} weight="bold" color="onHero" maxScale={1.4}>
            {t('khatma.dailyPageCount', { count: plan.pagesPerDay })}
          </Text>
          <Text size={14} weight="medium" color="heroGold">
            {formatter.joinDetails(
              t('khatma.dayCount', { count: countPlanDays(plan) }),
              t('khatma.form.previewEnd', { date: formatter.formatDate(plan.endDate, 'long') }),
            )}
          </Text>
          <Text size={13} color="onHeroMuted">
            {t('khatma.form.previewStart', { ayah: formatter.formatAyah(getPageRange(plan.startPage).from) })}
          </Text>
          {requestedPageCount !== null && requestedPageCount !== plan.pagesPerDay && (
            <Text size={13} color="onHeroMuted">
              {t('khatma.form.previewEvened')}
            </Text>
          )}
        </>
      ) : (
        <Text color="onHero">{t('khatma.form.previewInvalid')}</Text>
      )}
    </HeroCard>
  );
}
