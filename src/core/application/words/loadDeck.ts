import type { CivilDate } from '../../domain/time/civilDate';
import { getWordContext, type WordContext } from '../../domain/words/getWordContext';
import type { WordCard } from '../../domain/words/wordCard';
import type { Repositories } from '../../infrastructure/repositories/createRepositories';

export type Deck =
  | { status: 'due'; dueCount: number; card: WordCard; context: WordContext }
  | { status: 'done'; nextDueDate: CivilDate | null };

/** Every answer moves its card past today, so today's deck is the due cards and needs no stored state. */
export async function loadDeck({ wordCards, quran }: Repositories, today: CivilDate): Promise<Deck> {
  const card = await wordCards.findNextCard();
  if (!card || card.dueDate > today) return { status: 'done', nextDueDate: card?.dueDate ?? null };

  const { dueCount } = await wordCards.countCards(today);
  const references = card.ayah > 1 ? [card, { surah: card.surah, ayah: card.ayah - 1 }] : [card];
  const [ayah, previousAyah] = await quran.listAyahs(references);
  return { status: 'due', dueCount, card, context: getWordContext(ayah, card.wordIndex, previousAyah) };
}
