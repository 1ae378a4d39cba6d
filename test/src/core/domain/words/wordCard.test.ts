import * as fc from 'fast-check';

import {
  ANSWERS,
  applyAnswer,
  createWordCard,
  MAX_INTERVAL_DAYS,
  wordCardSchema,
  type Answer,
  type WordCard,
} from '@/src/core/domain/words/wordCard';

const TODAY = '2027-01-10';
const NEW_CARD = createWordCard('id', { surah: 1, ayah: 2, wordIndex: 0 }, TODAY);

function applyAnswers(answers: Answer[], card: WordCard = NEW_CARD) {
  return answers.reduce((current, answer) => applyAnswer(current, answer, TODAY), card);
}

const answer = fc.constantFrom(...ANSWERS);
const reachableCard = fc
  .array(answer, { maxLength: 60, size: 'max' })
  .map((answers) => applyAnswers(answers));

it('creates a card that is due today with an interval of one day', () => {
  expect(NEW_CARD).toMatchObject({ intervalDays: 1, dueDate: TODAY, ease: 2.5, lapses: 0 });
});

it.each([
  ['again', { intervalDays: 1, dueDate: '2027-01-11', ease: 2.3, lapses: 1 }],
  ['hard', { intervalDays: 12, dueDate: '2027-01-22', ease: 2.5, lapses: 0 }],
  ['good', { intervalDays: 25, dueDate: '2027-02-04', ease: 2.5, lapses: 0 }],
] as const)('schedules a ten-day card after %s', (givenAnswer, expected) => {
  expect(applyAnswers([givenAnswer], { ...NEW_CARD, intervalDays: 10 })).toMatchObject(expected);
});

it('lowers the ease to 1.3 and no further', () => {
  expect(applyAnswers(Array(10).fill('again')).ease).toBe(1.3);
});

it('keeps every card valid and moves it past today', () => {
  fc.assert(
    fc.property(reachableCard, answer, (card, givenAnswer) => {
      const { dueDate } = wordCardSchema.parse(applyAnswer(card, givenAnswer, TODAY));
      expect(dueDate > TODAY).toBe(true);
    }),
  );
});

it('adds at least a day on Good, so that no card stalls', () => {
  fc.assert(
    fc.property(reachableCard, (card) => {
      fc.pre(card.intervalDays < MAX_INTERVAL_DAYS);
      expect(applyAnswer(card, 'good', TODAY).intervalDays).toBeGreaterThan(card.intervalDays);
    }),
  );
});

it('never gives a better answer a shorter interval', () => {
  fc.assert(
    fc.property(reachableCard, (card) => {
      const intervals = ANSWERS.map((givenAnswer) => applyAnswer(card, givenAnswer, TODAY).intervalDays);
      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    }),
  );
});

it('caps the interval', () => {
  expect(applyAnswers(Array(40).fill('good')).intervalDays).toBe(MAX_INTERVAL_DAYS);
});
