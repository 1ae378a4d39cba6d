import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/goBack';
import { useSummaryReview } from '@/hooks/recite/useSummaryReview';
import { useLocale } from '@/providers/LanguageProvider';
import type { Passage } from '@/src/core/domain/recitation/Passage';
import type { RecitationSummary } from '@/src/core/domain/recitation/summary';
import type { Instant } from '@/src/core/domain/time/civilDate';

import { ResultCard } from './ResultCard';
import { StumbleCard } from './StumbleCard';

interface SummaryViewProps {
  passage: Passage;
  summary: RecitationSummary;
  startedAt: Instant;
  onRestart(): void;
}

export function SummaryView({ passage, summary, startedAt, onRestart }: SummaryViewProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const review = useSummaryReview(passage, summary, startedAt);
  const { stumbles, unclearCount } = summary;
  return (
    <Screen>
      <StackHeader
        isModal
        title={t('recite.summary.title')}
        actions={
          <IconButton icon="rotate-ccw" accessibilityLabel={t('recite.summary.again')} onPress={onRestart} />
        }
      />
      <ScreenList
        data={stumbles}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StumbleCard
            passage={passage}
            stumble={item}
            status={review.getStatus(item)}
            onStatusChange={(status) => review.setStatus(item, status)}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {review.isSaveFailed && (
              <Banner
                tone="error"
                message={t('recite.summary.notSaved')}
                action={{ label: t('common.retry'), onPress: review.retrySave }}
              />
            )}
            <ResultCard session={review.session} />
            {unclearCount > 0 && (
              <Banner message={t('recite.summary.unclearCount', { count: unclearCount })} />
            )}
            {stumbles.length === 0 ? (
              <Banner icon="check-circle" message={t('recite.summary.perfect')} />
            ) : (
              <View>
                <SectionTitle>{t('recite.summary.reviewTitle')}</SectionTitle>
                <Text size={13} color="muted" className="px-1">
                  {t('recite.summary.reviewMessage')}
                </Text>
              </View>
            )}
          </View>
        }
      />
      <View className="px-4 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
        {review.selectedCount > 0 ? (
          <Button
            label={t('recite.summary.addWords', { count: review.selectedCount })}
            isBusy={review.isAddingWords}
            onPress={review.addSelectedWords}
          />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )}
      </View>
    </Screen>
  );
}
