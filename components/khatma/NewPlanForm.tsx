import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useSavePlan } from '@/hooks/khatma/usePlans';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/useClock';
import { createPlan } from '@/src/core/domain/khatma/planChanges';
import {
  MAX_PAGE_INPUT_LENGTH,
  parsePageNumber,
  parsePlanForm,
  type PlanForm,
  type PlanFormErrors,
} from '@/src/core/domain/khatma/planForm';
import { PAGE_COUNT } from '@/src/core/domain/quran/constants';
import { addDays, countDaysBetween, type CivilDate } from '@/src/core/domain/time/civilDate';

import { PlanPreview } from './PlanPreview';

const GOALS = ['endDate', 'pagesPerDay'] as const;
const SUGGESTED_DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;
const DEFAULT_PAGES_PER_DAY = 20;
const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  maxLength: MAX_PAGE_INPUT_LENGTH,
  selectTextOnFocus: true,
} as const;

export function NewPlanForm({ onCreated }: { onCreated(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const today = useToday();
  const savePlan = useSavePlan();
  // One id for the form's lifetime, so that a double tap saves one plan.
  const [planId] = useState(useServices().createId);
  const [form, setForm] = useState<PlanForm>({
    startDate: today,
    startPageText: formatter.formatDigits(1),
    goal: 'endDate',
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    pagesPerDayText: formatter.formatDigits(DEFAULT_PAGES_PER_DAY),
  });
  const { schedule, errors } = parsePlanForm(form, today);
  const plan = schedule && createPlan(planId, schedule, today);

  function updateForm(changes: Partial<PlanForm>): void {
    setForm((current) => ({ ...current, ...changes }));
  }

  function moveStartDate(startDate: CivilDate): void {
    updateForm({ startDate, endDate: addDays(form.endDate, countDaysBetween(form.startDate, startDate)) });
  }

  function getErrorMessage(field: keyof PlanFormErrors): string | undefined {
    const error = errors[field];
    const values = { minimum: 1, maximum: PAGE_COUNT, date: formatter.formatDate(form.startDate, 'long') };
    return error && t(`khatma.errors.${error}`, values);
  }

  return (
    <ScreenScrollView>
      <PlanPreview
        plan={plan}
        requestedPageCount={form.goal === 'pagesPerDay' ? parsePageNumber(form.pagesPerDayText) : null}
      />
      <SegmentedControl
        accessibilityLabel={t('khatma.form.goal')}
        options={GOALS.map((value) => ({ value, label: t(`khatma.form.goals.${value}`) }))}
        value={form.goal}
        onChange={(goal) => updateForm({ goal })}
      />
      {form.goal === 'endDate' ? (
        <View className="gap-1">
          <DateField
            label={t('khatma.form.endDate')}
            error={getErrorMessage('endDate')}
            value={form.endDate}
            minimumDate={form.startDate}
            onChange={(endDate) => updateForm({ endDate })}
          />
          <View className="flex-row flex-wrap gap-x-2">
            {SUGGESTED_DAY_COUNTS.map((dayCount) => {
              const endDate = addDays(form.startDate, dayCount - 1);
              return (
                <Chip
                  key={dayCount}
                  label={t('khatma.dayCount', { count: dayCount })}
                  isSelected={endDate === form.endDate}
                  onPress={() => updateForm({ endDate })}
                />
              );
            })}
          </View>
        </View>
      ) : (
        <TextField
          {...NUMBER_INPUT_PROPS}
          label={t('khatma.form.pagesPerDay')}
          error={getErrorMessage('pagesPerDay')}
          value={form.pagesPerDayText}
          onChangeText={(pagesPerDayText) => updateForm({ pagesPerDayText })}
        />
      )}
      <DateField
        label={t('khatma.form.startDate')}
        error={getErrorMessage('startDate')}
        value={form.startDate}
        minimumDate={today}
        onChange={moveStartDate}
      />
      <TextField
        {...NUMBER_INPUT_PROPS}
        label={t('khatma.form.startPage')}
        error={getErrorMessage('startPage')}
        value={form.startPageText}
        onChangeText={(startPageText) => updateForm({ startPageText })}
      />
      <Button
        label={t('khatma.form.create')}
        isDisabled={!plan}
        isBusy={savePlan.isPending}
        className="mt-2"
        onPress={() => plan && savePlan.mutate(plan, { onSuccess: onCreated })}
      />
    </ScreenScrollView>
  );
}
