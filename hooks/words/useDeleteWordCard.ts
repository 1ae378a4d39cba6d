import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { WordCard } from '@/src/core/domain/words/wordCard';

import { WORD_CARDS_QUERY_ROOT } from './wordCardQueries';

/** Deletes a card at once, and offers an undo that restores its schedule. */
export function useDeleteWordCard(): (card: WordCard) => void {
  const { wordCards } = useServices().repositories;
  const { showToast } = useFeedback();
  const { t } = useLocale();
  const { mutate: restoreCard } = useWriteMutation([WORD_CARDS_QUERY_ROOT], (card: WordCard) =>
    wordCards.addCards([card]),
  );
  const { mutate: deleteCard } = useWriteMutation([WORD_CARDS_QUERY_ROOT], async (card: WordCard) => {
    if (!(await wordCards.deleteCard(card.id))) return;
    showToast({
      message: t('words.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreCard(card) },
    });
  });
  return deleteCard;
}
