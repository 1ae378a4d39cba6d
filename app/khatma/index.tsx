import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlanCard } from '@/components/khatma/PlanCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { usePlans } from '@/hooks/khatma/usePlans';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';

function openNewPlan(): void {
  router.navigate('/khatma/new');
}

export default function KhatmaScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  return (
    <Screen>
      <StackHeader
        title={t('khatma.title')}
        actions={<IconButton icon="plus" accessibilityLabel={t('khatma.newPlan')} onPress={openNewPlan} />}
      />
      <QueryView query={usePlans()}>
        {(plans) =>
          plans.length === 0 ? (
            <EmptyState
              icon="calendar"
              title={t('khatma.empty.title')}
              message={t('khatma.empty.message')}
              action={{ label: t('khatma.empty.action'), onPress: openNewPlan }}
            />
          ) : (
            <ScreenList
              data={plans}
              keyExtractor={(plan) => plan.id}
              renderItem={({ item }) => (
                <View className="pb-3">
                  {/* The key stops a recycled cell from handing an open sheet to another plan. */}
                  <PlanCard key={item.id} plan={item} today={today} />
                </View>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
