import fc from 'fast-check';

import { normalizeText, parseInteger } from '@/src/core/domain/text/normalizeText';

it.each([
  ['diacritics and tatweel', 'الْحَمْـــدُ', 'الحمد'],
  ['alef forms', 'أإآٱ', 'اااا'],
  ['hamza seats', 'مؤمن سئل', 'مومن سيل'],
  ['alef maqsura and ta marbuta', 'على رحمة', 'علي رحمه'],
  ['Persian and Urdu letters', '\u06A9\u06CC\u06C1', 'كيه'],
  ['presentation forms', '\uFEFB', 'لا'],
  ['bidi marks and punctuation', '\u200Fقل،  هو.\u200E', 'قل هو'],
  ['Latin case and accents', 'São PAULO', 'sao paulo'],
])('folds %s', (_, input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

it('is idempotent', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.integer({ min: 0x20, max: 0x6ff }).map((code) => String.fromCharCode(code)) }),
      (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      },
    ),
  );
});

it.each([
  [' ٣٣ ', 33],
  ['۹۹', 99],
  ['\u2212' + '5', -5],
  ['', null],
  ['3.5', null],
  ['1e3', null],
])('parses the typed number %j as %j', (input, expected) => {
  expect(parseInteger(input)).toBe(expected);
});
