import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useUpdatePlan } from '@/hooks/khatma/usePlans';
import { useLocale } from '@/providers/LanguageProvider';
import type { KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { changeEndDate, restartPlan, resumePlan, suggestEndDate } from '@/src/core/domain/khatma/planChanges';
import type { IdlePhase } from '@/src/core/domain/khatma/portion';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { describePhase } from './planText';

const PHASE_ICONS: Record<IdlePhase, IconName> = {
  upcoming: 'calendar',
  overdue: 'clock',
  paused: 'pause',
  completed: 'award',
};

interface PhasePanelProps {
  plan: KhatmaPlan;
  phase: IdlePhase;
  today: CivilDate;
  onReadUpTo(): void;
}

/** Explains why a plan has no portion today, and offers the way on. */
export function PhasePanel({ plan, phase, today, onReadUpTo }: PhasePanelProps): ReactNode {
  const locale = useLocale();
  const { t, formatter } = locale;
  const updatePlan = useUpdatePlan(plan.id);
  const { title, message } = describePhase(plan, phase, locale);
  const suggestedEndDate = suggestEndDate(plan, today);

  return (
    <View className="gap-3 rounded-control border border-border p-4">
      <View className="items-center gap-1" aria-live="polite">
        <IconBadge icon={PHASE_ICONS[phase]} />
        <Text size={18} weight="semibold" align="center" className="pt-1">
          {title}
        </Text>
        <Text size={14} color="muted" align="center">
          {message}
        </Text>
      </View>
      {phase === 'overdue' && (
        <>
          <Button
            label={t('khatma.actions.extend', { date: formatter.formatDate(suggestedEndDate, 'dayMonth') })}
            onPress={() => updatePlan.mutate((stored) => changeEndDate(stored, suggestedEndDate, today))}
          />
          <Button label={t('khatma.actions.readUpTo')} variant="tinted" isCompact onPress={onReadUpTo} />
        </>
      )}
      {phase === 'paused' && (
        <Button
          label={t('khatma.actions.resume')}
          onPress={() => updatePlan.mutate((stored) => resumePlan(stored, today))}
        />
      )}
      {phase === 'completed' && (
        <Button
          label={t('khatma.actions.restart')}
          onPress={() => updatePlan.mutate((stored) => restartPlan(stored, today))}
        />
      )}
    </View>
  );
}
