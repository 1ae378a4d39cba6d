import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useUpdatePlan } from '@/hooks/khatma/usePlans';
import { openPage } from '@/hooks/mushaf/readerLinks';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { countPlanDays, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { countPagesReadToday, recordReading } from '@/src/core/domain/khatma/planChanges';
import { getPortionAyahs, type Portion } from '@/src/core/domain/khatma/portion';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { formatPortionPages } from './planText';

interface PortionPanelProps {
  plan: KhatmaPlan;
  portion: Portion;
  today: CivilDate;
  onReadUpTo(): void;
}

export function PortionPanel({ plan, portion, today, onReadUpTo }: PortionPanelProps): ReactNode {
  const locale = useLocale();
  const { t, formatter } = locale;
  const updatePlan = useUpdatePlan(plan.id);
  const isLargeText = useLargeText();
  const buttonClass = isLargeText ? '' : 'flex-1';
  const { isDone } = portion;
  return (
    <>
      <View className="gap-3 rounded-control border border-border p-4">
        <View className="gap-0.5">
          <View className="flex-row items-center gap-2">
            <Icon name={isDone ? 'check-circle' : 'book-open'} size={16} color="accent" />
            <Text size={14} weight="semibold" color="accent" className="flex-1" aria-live="polite">
              {t(isDone ? 'khatma.portion.doneTitle' : 'khatma.portion.title')}
            </Text>
          </View>
          <Text size={24} weight="bold" maxScale={1.4}>
            {formatPortionPages(portion, locale)}
          </Text>
          <Text size={14}>{formatter.formatAyahRange(getPortionAyahs(portion))}</Text>
          <Text size={13} color="muted">
            {formatter.joinDetails(
              t('common.pageCount', { count: portion.pageCount }),
              t('khatma.dayOfPlan', { dayNumber: portion.dayNumber, dayCount: countPlanDays(plan) }),
            )}
          </Text>
          {countPagesReadToday(plan, today) > 0 && (
            <Text size={13} color="muted">
              {t('khatma.portion.readUpTo', { page: plan.currentPage - 1 })}
            </Text>
          )}
        </View>
        <Button
          label={t(isDone ? 'khatma.actions.readAhead' : 'khatma.actions.read')}
          variant={isDone ? 'tinted' : 'primary'}
          onPress={() => openPage(plan.currentPage)}
        />
        <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
          <Button
            label={t('khatma.actions.markDone')}
            icon="check"
            variant="tinted"
            isCompact
            isDisabled={isDone}
            className={buttonClass}
            onPress={() => updatePlan.mutate((stored) => recordReading(stored, portion.lastPage, today))}
          />
          <Button
            label={t('khatma.actions.readUpTo')}
            variant="tinted"
            isCompact
            className={buttonClass}
            onPress={onReadUpTo}
          />
        </View>
      </View>
      {/* Below the buttons: the notice disappears with the first record, and must not move them. */}
      {portion.isAdjusted && (
        <Banner
          icon="sunrise"
          message={t('khatma.portion.adjusted', { date: formatter.formatDate(plan.endDate, 'dayMonth') })}
        />
      )}
    </>
  );
}
