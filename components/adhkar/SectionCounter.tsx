import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { formatSectionStatus } from '@/hooks/adhkar/formatSectionStatus';
import { useCardScroll } from '@/hooks/adhkar/useCardScroll';
import { useResetSection } from '@/hooks/adhkar/useDhikrProgress';
import { useChapters, useSectionTitle } from '@/hooks/adhkar/useHisn';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { findNextDhikrIndex, type SectionProgress } from '@/src/core/domain/adhkar/counter';
import { getChapterNumber, type Dhikr, type SectionKey } from '@/src/core/domain/adhkar/hisn';

import { CompletionCard } from './CompletionCard';
import { DhikrCard } from './DhikrCard';

const CARD_GAP = 12;

interface SectionCounterProps {
  section: SectionKey;
  adhkar: Dhikr[];
  progress: SectionProgress;
  /** The dhikr to open at. By default the list opens at the first incomplete one. */
  initialDhikrId?: string;
}

export function SectionCounter({
  section,
  adhkar,
  progress,
  initialDhikrId,
}: SectionCounterProps): ReactNode {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const title = useSectionTitle(section);
  const opening = useChapters().data?.[getChapterNumber(section) - 1].opening;
  const resetSection = useResetSection(section);
  const contentPadding = useContentPadding();
  const { completedIds, isStarted } = progress;
  const isComplete = completedIds.length >= adhkar.length;
  const { scrollRef, recordCardOffset, scrollToCard } = useCardScroll(
    adhkar.findIndex(({ id }) => (initialDhikrId ? id === initialDhikrId : !completedIds.includes(id))),
  );
  useScreenAwake();

  // Always asks: the completion card can appear under a thumb that is still tapping.
  async function confirmRestart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('adhkar.counter.restartTitle'),
      message: t('adhkar.counter.restartMessage'),
      confirmLabel: t('adhkar.counter.reset'),
    });
    if (isConfirmed) resetSection(() => scrollToCard(0));
  }

  return (
    <>
      <StackHeader
        title={title}
        subtitle={formatSectionStatus(completedIds.length, adhkar.length, t)}
        actions={
          <IconButton
            icon="rotate-ccw"
            accessibilityLabel={t('adhkar.counter.restartChapter')}
            isDisabled={!isStarted}
            onPress={confirmRestart}
          />
        }
      />
      <ProgressBar
        accessibilityLabel={t('adhkar.counter.progress')}
        progress={completedIds.length / adhkar.length}
        className="mx-4 mb-2"
      />
      {/* A section has at most 25 cards. A virtualised list would only estimate the offset to scroll to. */}
      <ScrollView
        ref={scrollRef}
        className="flex-1"
        contentContainerStyle={{ ...contentPadding, gap: CARD_GAP }}
      >
        {opening ? (
          <Text typeface="dhikr" size={18} color="muted" align="center">
            {opening}
          </Text>
        ) : null}
        {adhkar.map((dhikr, index) => (
          <View key={dhikr.id} onLayout={(event) => recordCardOffset(index, event.nativeEvent.layout.y)}>
            <DhikrCard
              dhikr={dhikr}
              onComplete={() => scrollToCard(findNextDhikrIndex(adhkar, completedIds, index))}
            />
          </View>
        ))}
      </ScrollView>
      {isComplete && (
        <View className="px-4 pt-2" style={{ paddingBottom: contentPadding.paddingBottom }}>
          <CompletionCard onRestart={confirmRestart} />
        </View>
      )}
    </>
  );
}
