import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useContentPadding } from '@/components/ui/useContentPadding';
import type { Review } from '@/hooks/words/useReview';
import { useLocale } from '@/providers/LanguageProvider';

import { NoCardsState } from './NoCardsState';
import { ReviewCard } from './ReviewCard';

export function ReviewDeck({ deckQuery, answeredCount, answerCard }: Review): ReactNode {
  const { t } = useLocale();
  const padding = useContentPadding();
  return (
    <QueryView query={deckQuery}>
      {(deck) =>
        deck.status === 'done' ? (
          <NoCardsState title={t('words.nothingDue')} nextDueDate={deck.nextDueDate} />
        ) : (
          <View className="flex-1 gap-3" style={padding}>
            <View className="flex-row items-center gap-3 px-1">
              <ProgressBar
                accessibilityLabel={t('words.progress')}
                progress={answeredCount / (answeredCount + deck.dueCount)}
                className="flex-1"
              />
              <Text size={13} weight="medium" color="muted" maxScale={1.4} isTabular>
                {t('words.remainingCount', { count: deck.dueCount })}
              </Text>
            </View>
            <ReviewCard
              key={`${deck.card.id} ${deck.card.dueDate}`}
              card={deck.card}
              context={deck.context}
              onAnswer={(answer) => answerCard(deck.card, answer)}
            />
          </View>
        )
      }
    </QueryView>
  );
}
