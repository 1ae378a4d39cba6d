import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/useClock';
import type { WordCard } from '@/src/core/domain/words/wordCard';
import type { CardCounts } from '@/src/core/infrastructure/repositories/WordCardRepository';

export const WORD_CARDS_QUERY_ROOT = 'wordCards';

export function useCardCounts(): UseQueryResult<CardCounts> {
  const { repositories } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: [WORD_CARDS_QUERY_ROOT, 'counts', today],
    queryFn: () => repositories.wordCards.countCards(today),
    placeholderData: keepPreviousData,
  });
}

export function useAllCards(): UseQueryResult<WordCard[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [WORD_CARDS_QUERY_ROOT, 'all'],
    queryFn: () => repositories.wordCards.listCards(),
  });
}
