import { createExcerpt } from '@/src/core/domain/search/createExcerpt';

const WORDS = [...'abcdefghij'];

it('keeps a short ayah whole and joins adjacent matches', () => {
  expect(createExcerpt(WORDS.slice(0, 4), [1, 2], 4)).toEqual({
    segments: [
      { text: 'a', isMatch: false },
      { text: 'b c', isMatch: true },
      { text: 'd', isMatch: false },
    ],
    isStartOmitted: false,
    isEndOmitted: false,
  });
});

it('shows the words around a match in the middle of a long ayah', () => {
  const excerpt = createExcerpt(WORDS, [5], 4);
  expect(excerpt.segments.map(({ text }) => text)).toEqual(['e', 'f', 'g h']);
  expect(excerpt).toMatchObject({ isStartOmitted: true, isEndOmitted: true });
});

it('does not cut a matched phrase', () => {
  expect(createExcerpt(WORDS, [0, 1, 2, 3, 4, 5], 4).segments).toEqual([
    { text: 'a b c d e f', isMatch: true },
  ]);
});

it('starts at the first word when nothing is matched', () => {
  expect(createExcerpt(WORDS, [], 4).segments).toEqual([{ text: 'a b c d', isMatch: false }]);
});
