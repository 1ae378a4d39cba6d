import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPlanForm } from '@/components/khatma/NewPlanForm';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/providers/LanguageProvider';

export default function NewKhatmaScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('khatma.form.title')} />
      <NewPlanForm onCreated={() => router.dismissTo('/khatma')} />
    </Screen>
  );
}
