import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useUpdatePlan } from '@/hooks/khatma/usePlans';
import { useLocale } from '@/providers/LanguageProvider';
import type { KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { recordReading } from '@/src/core/domain/khatma/planChanges';
import { MAX_PAGE_INPUT_LENGTH, parsePageNumber } from '@/src/core/domain/khatma/planForm';
import { getPageRange } from '@/src/core/domain/quran/quranIndex';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

interface ReadUpToFormProps {
  plan: KhatmaPlan;
  today: CivilDate;
  initialPage: number;
  onClose(): void;
}

function ReadUpToForm({ plan, today, initialPage, onClose }: ReadUpToFormProps): ReactNode {
  const { t, formatter } = useLocale();
  const updatePlan = useUpdatePlan(plan.id);
  const [pageText, setPageText] = useState(formatter.formatDigits(initialPage));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const page = parsePageNumber(pageText, plan.startPage);
  const rangeMessage = t('khatma.errors.pageOutOfRange', { minimum: plan.startPage, maximum: plan.endPage });

  function submitPage(): void {
    setIsSubmitted(true);
    if (page !== null)
      updatePlan.mutate((stored) => recordReading(stored, page, today), { onSuccess: onClose });
  }

  return (
    <View className="gap-3">
      <TextField
        label={t('khatma.readUpTo.field')}
        error={isSubmitted && page === null ? rangeMessage : undefined}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        maxLength={MAX_PAGE_INPUT_LENGTH}
        value={pageText}
        onChangeText={setPageText}
        onSubmitEditing={submitPage}
      />
      {page !== null && (
        <Text size={13} color="muted">
          {formatter.formatAyahRange(getPageRange(page))}
        </Text>
      )}
      <Button label={t('common.save')} isBusy={updatePlan.isPending} onPress={submitPage} />
    </View>
  );
}

export function ReadUpToSheet({ isOpen, ...form }: ReadUpToFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <BottomSheet title={t('khatma.readUpTo.title')} isOpen={isOpen} onClose={form.onClose}>
      <ReadUpToForm {...form} />
    </BottomSheet>
  );
}
