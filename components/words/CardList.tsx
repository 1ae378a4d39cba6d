import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/Section';
import { useDeleteWordCard } from '@/hooks/words/useDeleteWordCard';
import { useAllCards } from '@/hooks/words/wordCardQueries';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';

import { CardRow } from './CardRow';
import { NoCardsState } from './NoCardsState';

export function CardList(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const query = useAllCards();
  const deleteCard = useDeleteWordCard();
  return (
    <QueryView query={query}>
      {(cards) =>
        cards.length === 0 ? (
          <NoCardsState title={t('words.noCards')} nextDueDate={null} />
        ) : (
          <ScreenList
            data={cards}
            keyExtractor={(card) => card.id}
            ListHeaderComponent={
              <View className="-mt-2 pb-2">
                <SectionTitle>{t('words.cardCount', { count: cards.length })}</SectionTitle>
              </View>
            }
            renderItem={({ item }) => <CardRow card={item} today={today} onDelete={deleteCard} />}
          />
        )
      }
    </QueryView>
  );
}
