import { describePage } from '@/src/core/domain/mushaf/describePage';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import {
  getAyahId,
  getAyahJuz,
  getAyahPage,
  getAyahReference,
  getJuzRange,
  getPageRange,
  getQuarterRange,
} from '@/src/core/domain/quran/quranIndex';

it('maps every ayah id to a reference and back', () => {
  const ids = Array.from({ length: 6236 }, (_, index) => index + 1);
  expect(ids.map((id) => getAyahId(getAyahReference(id)))).toEqual(ids);
});

it.each([
  [1, 1, 1, 1],
  [2, 141, 21, 1],
  [2, 142, 22, 2],
  [2, 255, 42, 3],
  [5, 77, 120, 6],
  [114, 6, 604, 30],
])('puts %d:%d on page %d in juz %d', (surah, ayah, page, juz) => {
  expect([getAyahPage({ surah, ayah }), getAyahJuz({ surah, ayah })]).toEqual([page, juz]);
});

it('ends the last page and the last juz at 114:6', () => {
  expect([getPageRange(604).to, getJuzRange(30).to]).toEqual([
    { surah: 114, ayah: 6 },
    { surah: 114, ayah: 6 },
  ]);
});

it('starts hizb quarter 106 at its ornament in 15:49', () => {
  expect(getQuarterRange(106).from).toEqual({ surah: 15, ayah: 49 });
});

it.each([0, 605, 1.5, NaN])('rejects page %d', (page) => {
  expect(() => getPageRange(page)).toThrow(`page must be between 1 and 604, received ${page}`);
});

it('labels 240 hizb quarters and 15 sajdahs across the pages', () => {
  const pages = Array.from({ length: 604 }, (_, index) => describePage(index + 1));
  expect([
    pages.filter((page) => page.hizbPosition).length,
    pages.filter((page) => page.hasSajdah).length,
  ]).toEqual([240, 15]);
});

it('converts open tanween to standard tanween for use outside the Hafs font', () => {
  expect(convertToStandardUnicode('د\u0657 د\u065E د\u0656')).toBe('د\u064B د\u064C د\u064D');
});
