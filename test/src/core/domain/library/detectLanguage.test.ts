import { detectLanguage } from '@/src/core/domain/library/detectLanguage';

it.each([
  ['Patience is صبر', 'en'],
  ['1. الصبر is patience', 'ar'],
  ['2:255 …', null],
])('gives %j the language %s', (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});
