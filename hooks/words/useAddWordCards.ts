import type { UseMutationResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/useClock';
import { createWordCard, type WordReference } from '@/src/core/domain/words/wordCard';

import { WORD_CARDS_QUERY_ROOT } from './wordCardQueries';

/** Each word gets one card, due today. A word that already has a card restarts at an interval of one day. */
export function useAddWordCards(): UseMutationResult<void, Error, readonly WordReference[]> {
  const { repositories, createId } = useServices();
  const today = useToday();
  return useWriteMutation([WORD_CARDS_QUERY_ROOT], (words: readonly WordReference[]) =>
    repositories.wordCards.addCards(words.map((word) => createWordCard(createId(), word, today))),
  );
}
