import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { loadDeck } from '@/src/core/application/words/loadDeck';
import { applyAnswer, createWordCard, type WordReference } from '@/src/core/domain/words/wordCard';

const TODAY = '2027-01-10';
const WORD = { surah: 1, ayah: 2, wordIndex: 2 };

async function loadContext(word: WordReference) {
  const repositories = createNodeRepositories();
  await repositories.wordCards.addCards([createWordCard('id', word, TODAY)]);
  const deck = await loadDeck(repositories, TODAY);
  if (deck.status !== 'due') throw new Error(`expected status due, received ${deck.status}`);
  return { ...deck.context, ayah: await repositories.quran.getAyah(word) };
}

it('counts overdue and due cards, and starts with the most overdue', async () => {
  const repositories = createNodeRepositories();
  await repositories.wordCards.addCards([
    createWordCard('today', WORD, TODAY),
    createWordCard('tomorrow', { ...WORD, ayah: 5 }, '2027-01-11'),
    createWordCard('overdue', { ...WORD, ayah: 7 }, '2027-01-01'),
  ]);
  expect(await loadDeck(repositories, TODAY)).toMatchObject({ dueCount: 2, card: { id: 'overdue' } });
});

it('keeps one card for a word that is added twice at once', async () => {
  const { wordCards } = createNodeRepositories();
  await wordCards.addCards([createWordCard('first', WORD, TODAY), createWordCard('second', WORD, TODAY)]);
  expect(await wordCards.listCards()).toEqual([createWordCard('first', WORD, TODAY)]);
});

it('restarts the card of a word that is added again, and keeps its ease and lapses', async () => {
  const { wordCards } = createNodeRepositories();
  const lapsedCard = applyAnswer(createWordCard('first', WORD, TODAY), 'again', TODAY);
  await wordCards.addCards([applyAnswer(lapsedCard, 'good', TODAY)]);
  await wordCards.addCards([createWordCard('second', WORD, TODAY)]);
  expect(await wordCards.listCards()).toEqual([{ ...lapsedCard, dueDate: TODAY }]);
});

it('splits the whole ayah around the word', async () => {
  const { precedingTokens, word, followingTokens, ayah } = await loadContext(WORD);
  expect(precedingTokens).toEqual(ayah.words.slice(0, 2).map((text) => ({ type: 'word', text })));
  expect(word).toBe(ayah.words[2]);
  expect(followingTokens).toEqual([
    { type: 'word', text: ayah.words[3] },
    { type: 'ayahEnd', ayah: 2 },
  ]);
});

it('cues the first word of an ayah with the previous ayah', async () => {
  const { precedingTokens } = await loadContext({ surah: 55, ayah: 64, wordIndex: 0 });
  expect(precedingTokens.at(-1)).toEqual({ type: 'ayahEnd', ayah: 63 });
});

it('takes no cue from another surah', async () => {
  expect((await loadContext({ surah: 2, ayah: 1, wordIndex: 0 })).precedingTokens).toEqual([]);
});
