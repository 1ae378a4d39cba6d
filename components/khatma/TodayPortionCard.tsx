import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlans } from '@/hooks/khatma/usePlans';
import { openPage } from '@/hooks/mushaf/readerLinks';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { countPlanDays, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import { getPlanState } from '@/src/core/domain/khatma/portion';
import { selectFeaturedPlan } from '@/src/core/domain/khatma/selectFeaturedPlan';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { PlanProgress } from './PlanProgress';
import { describePhase, formatPortionPages } from './planText';

function Summary({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View className="flex-1">
      <Text weight="semibold">{title}</Text>
      <Text size={13} color="muted">
        {detail}
      </Text>
    </View>
  );
}

function InvitationCard(): ReactNode {
  const { t } = useLocale();
  const title = t('khatma.empty.action');
  const detail = t('khatma.home.invitation');
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${detail}`}
      onPress={() => router.navigate('/khatma/new')}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconBadge icon="calendar" />
      <Summary title={title} detail={detail} />
      <Icon name="chevron-right" color="muted" />
    </TouchableCard>
  );
}

function FeaturedPlanCard({ plan, today }: { plan: KhatmaPlan; today: CivilDate }): ReactNode {
  const locale = useLocale();
  const { t, formatter } = locale;
  const isLargeText = useLargeText();
  const { phase, portion } = getPlanState(plan, today);
  const isDue = portion?.isDone === false;
  const { title, detail } = portion
    ? {
        title: t(isDue ? 'khatma.home.title' : 'khatma.portion.doneTitle'),
        detail: formatter.joinDetails(
          formatPortionPages(portion, locale),
          t('khatma.dayOfPlan', { dayNumber: portion.dayNumber, dayCount: countPlanDays(plan) }),
        ),
      }
    : { title: t('khatma.home.khatma'), detail: describePhase(plan, phase, locale).title };

  return (
    <Card className="gap-3 p-4">
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <Touchable
          accessibilityLabel={`${title}, ${detail}`}
          onPress={() => router.navigate('/khatma')}
          className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-1'}`}
        >
          <Summary title={title} detail={detail} />
          {portion?.isDone && <IconBadge icon="check" size={44} />}
          {!portion && <Icon name="chevron-right" color="muted" />}
        </Touchable>
        {isDue && (
          <Button
            label={t('khatma.actions.read')}
            accessibilityLabel={t('khatma.home.read')}
            variant="tinted"
            isCompact
            onPress={() => openPage(plan.currentPage)}
          />
        )}
      </View>
      <PlanProgress plan={plan} />
    </Card>
  );
}

export function TodayPortionCard(): ReactNode {
  const today = useToday();
  return (
    <QueryView query={usePlans()} placeholder={<Skeleton rowCount={1} />}>
      {(plans) => {
        const plan = selectFeaturedPlan(plans, today);
        return plan ? <FeaturedPlanCard plan={plan} today={today} /> : <InvitationCard />;
      }}
    </QueryView>
  );
}
