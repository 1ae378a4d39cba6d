import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { getPlanProgress, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';

export function PlanProgress({ plan }: { plan: KhatmaPlan }): ReactNode {
  const { t, formatter } = useLocale();
  const progress = getPlanProgress(plan);
  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar accessibilityLabel={t('khatma.progress')} progress={progress} className="flex-1" />
      <Text size={13} weight="semibold" color="muted" isTabular aria-hidden>
        {formatter.formatPercent(progress)}
      </Text>
    </View>
  );
}
