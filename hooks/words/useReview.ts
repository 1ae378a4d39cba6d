import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/useClock';
import { loadDeck, type Deck } from '@/src/core/application/words/loadDeck';
import { applyAnswer, type Answer, type WordCard } from '@/src/core/domain/words/wordCard';

import { WORD_CARDS_QUERY_ROOT } from './wordCardQueries';

export interface Review {
  deckQuery: UseQueryResult<Deck>;
  /** The number of cards answered since the screen opened. */
  answeredCount: number;
  answerCard(card: WordCard, answer: Answer): void;
}

export function useReview(): Review {
  const { repositories } = useServices();
  const today = useToday();
  const [answeredIds, setAnsweredIds] = useState<ReadonlySet<string>>(new Set());
  const deckQuery = useQuery({
    queryKey: [WORD_CARDS_QUERY_ROOT, 'deck', today],
    queryFn: () => loadDeck(repositories, today),
    placeholderData: keepPreviousData,
  });
  // The schedule derives from the displayed card, so a double tap writes the same values twice.
  const { mutate: saveCard } = useWriteMutation([WORD_CARDS_QUERY_ROOT], async (card: WordCard) => {
    await repositories.wordCards.updateSchedule(card);
    setAnsweredIds((ids) => new Set(ids).add(card.id));
  });

  return {
    deckQuery,
    answeredCount: answeredIds.size,
    answerCard: (card, answer) => saveCard(applyAnswer(card, answer, today)),
  };
}
