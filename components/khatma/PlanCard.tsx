import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUpdatePlan } from '@/hooks/khatma/usePlans';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { countPlanDays, countPlanPages, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { countPagesReadToday, undoTodayReading } from '@/src/core/domain/khatma/planChanges';
import { getPlanState } from '@/src/core/domain/khatma/portion';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { PhasePanel } from './PhasePanel';
import { PlanProgress } from './PlanProgress';
import { PlanToolbar } from './PlanToolbar';
import { PortionPanel } from './PortionPanel';
import { ReadUpToSheet } from './ReadUpToSheet';

export function PlanCard({ plan, today }: { plan: KhatmaPlan; today: CivilDate }): ReactNode {
  const { t, formatter } = useLocale();
  const updatePlan = useUpdatePlan(plan.id);
  const isLargeText = useLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { phase, portion } = getPlanState(plan, today);
  const panelProps = { plan, today, onReadUpTo: () => setIsSheetOpen(true) };
  const canUndo = phase !== 'paused' && countPagesReadToday(plan, today) > 0;

  return (
    <Card className="gap-3 p-4">
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text role="heading" size={18} weight="bold">
            {t('khatma.planTitle', { count: countPlanDays(plan) })}
          </Text>
          <Text size={13} color="muted">
            {t('khatma.endsOn', { date: formatter.formatDate(plan.endDate) })}
          </Text>
        </View>
        <PlanToolbar plan={plan} today={today} />
      </View>
      <View>
        <PlanProgress plan={plan} />
        <Text size={13} color="muted">
          {t('khatma.pagesRead', {
            readCount: plan.currentPage - plan.startPage,
            pageCount: countPlanPages(plan),
          })}
        </Text>
      </View>
      {portion ? (
        <PortionPanel {...panelProps} portion={portion} />
      ) : (
        <PhasePanel {...panelProps} phase={phase} />
      )}
      {canUndo && (
        <Button
          label={t('khatma.actions.undo')}
          icon="rotate-ccw"
          variant="plain"
          isCompact
          onPress={() => updatePlan.mutate((stored) => undoTodayReading(stored, today))}
        />
      )}
      <ReadUpToSheet
        plan={plan}
        today={today}
        initialPage={Math.max(portion?.lastPage ?? plan.startPage, plan.currentPage - 1)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
