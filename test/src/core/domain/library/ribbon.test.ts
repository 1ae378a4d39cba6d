import { getSuggestedPage, type Ribbon } from '@/src/core/domain/library/ribbon';

const RIBBON: Ribbon = { kind: 'wird', page: 100, updatedAt: 0 };

it.each([
  ['a little after the ribbon', 110, 110],
  ['on the ribbon', 100, null],
  ['before the ribbon', 99, null],
  ['far after the ribbon', 300, null],
  ['missing', null, null],
])('for a reading position that is %s (%s) suggests %s', (_description, readingPage, expectedPage) => {
  expect(getSuggestedPage(RIBBON, readingPage)).toBe(expectedPage);
});

it('suggests any reading position for a ribbon that is not placed', () => {
  expect(getSuggestedPage(undefined, 300)).toBe(300);
});
