import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { useDeletePlan, useUpdatePlan } from '@/hooks/khatma/usePlans';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import type { KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { changeEndDate, getEarliestEndDate, pausePlan } from '@/src/core/domain/khatma/planChanges';
import { validateEndDate } from '@/src/core/domain/khatma/planForm';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

export function PlanToolbar({ plan, today }: { plan: KhatmaPlan; today: CivilDate }): ReactNode {
  const { t, formatter } = useLocale();
  const { requestConfirmation, showToast } = useFeedback();
  const updatePlan = useUpdatePlan(plan.id);
  const deletePlan = useDeletePlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const earliestDate = getEarliestEndDate(plan, today);

  function saveEndDate(endDate: CivilDate): void {
    const error = validateEndDate(endDate, earliestDate);
    if (error) {
      showToast({
        message: t(`khatma.errors.${error}`, { date: formatter.formatDate(earliestDate, 'long') }),
      });
    } else {
      updatePlan.mutate((stored) => changeEndDate(stored, endDate, today));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('khatma.deletion.title'),
      message: t('khatma.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePlan.mutate(plan.id);
  }

  return (
    <View className="flex-row gap-1">
      {plan.status === 'active' && (
        <>
          <IconButton
            icon="calendar"
            variant="control"
            color="muted"
            accessibilityLabel={t('khatma.actions.changeEndDate')}
            onPress={() => setIsPickerOpen(true)}
          />
          <IconButton
            icon="pause"
            variant="control"
            color="muted"
            accessibilityLabel={t('khatma.actions.pause')}
            onPress={() => updatePlan.mutate((stored) => pausePlan(stored, today))}
          />
        </>
      )}
      <IconButton
        icon="trash-2"
        variant="control"
        color="muted"
        accessibilityLabel={t('khatma.actions.delete')}
        onPress={confirmDeletion}
      />
      <DateTimePicker
        title={t('khatma.form.endDate')}
        mode="date"
        value={plan.endDate < earliestDate ? earliestDate : plan.endDate}
        minimumDate={earliestDate}
        isOpen={isPickerOpen}
        onChange={saveEndDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
