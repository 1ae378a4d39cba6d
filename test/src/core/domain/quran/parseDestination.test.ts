import fc from 'fast-check';

import { localizeDigits } from '@/src/core/domain/format/Formatter';
import { findSurahs } from '@/src/core/domain/quran/findSurahs';
import { getDestinationPage, parseDestination } from '@/src/core/domain/quran/parseDestination';
import { getAyahReference, SURAHS } from '@/src/core/domain/quran/quranIndex';

describe('parseDestination', () => {
  it.each([
    '٢:٢٥٥',
    '۲:۲۵۵',
    '2:255',
    '2 255',
    ' 2 : 255 ',
    '2.255',
    '2/255',
    '\u200F2:255\u200E',
    'Baqarah 255',
    'البقرة ٢٥٥',
    'سورة البقرة آية 255',
    'Al-Baqarah 2:255',
  ])('reads %j as 2:255', (input) => {
    expect(parseDestination(input).destinations).toEqual([
      { kind: 'ayah', reference: { surah: 2, ayah: 255 } },
    ]);
  });

  it.each([
    ['page 50', 'page', 50],
    ['P50', 'page', 50],
    ['صفحة ٥٠', 'page', 50],
    ['Juz 30', 'juz', 30],
    ['الجزء ٣', 'juz', 3],
    ['surah 18', 'surah', 18],
    ['kahf', 'surah', 18],
  ])('reads %j as %s %d', (input, kind, number) => {
    expect(parseDestination(input).destinations).toEqual([{ kind, number }]);
  });

  it('offers every division that a bare number fits', () => {
    expect(parseDestination('50').destinations.map(({ kind }) => kind)).toEqual(['page', 'surah']);
  });

  it.each([
    ['2:287', { kind: 'ayah', surah: 2, maximum: 286 }],
    ['2:0', { kind: 'ayah', surah: 2, maximum: 286 }],
    ['115:1', { kind: 'surah', maximum: 114 }],
    ['page 605', { kind: 'page', maximum: 604 }],
    ['605', { kind: 'page', maximum: 604 }],
    ['juz 31', { kind: 'juz', maximum: 30 }],
  ])('gives the valid range for %j', (input, error) => {
    expect(parseDestination(input)).toEqual({ destinations: [], error });
  });

  it('reads any ayah typed in Arabic-Indic digits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 6236 }), (ayahId) => {
        const reference = getAyahReference(ayahId);
        const input = localizeDigits(`${reference.surah}:${reference.ayah}`, 'ar');
        expect(parseDestination(input).destinations).toEqual([{ kind: 'ayah', reference }]);
      }),
    );
  });

  it('leads to a real page, or nowhere, for any text', () => {
    const fragments = fc.array(
      fc.oneof(
        fc.constantFrom('page', 'juz', 'نور', ':', ' '),
        fc.nat(999).map(String),
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
    );
    fc.assert(
      fc.property(fragments, (parts) => {
        const pages = parseDestination(parts.join('')).destinations.map(getDestinationPage);
        expect(pages.filter((page) => page < 1 || page > 604)).toEqual([]);
      }),
    );
  });
});

describe('findSurahs', () => {
  it.each([
    ['الإنفطار', 82],
    ['baqara', 2],
    ['yaseen', 36],
    ['AL FATIHA', 1],
    ['alkahf', 18],
    ['Noor', 24],
    ['Yousef', 12],
    ['ال عمران', 3],
    ['ياسين', 36],
    ['الکوثر', 108],
  ])('finds %j', (query, surah) => {
    expect(findSurahs(query)).toEqual([surah]);
  });

  it('finds every surah by both of its displayed names', () => {
    const missed = SURAHS.filter(
      ({ number, nameArabic, nameEnglish }) =>
        ![nameArabic, nameEnglish].every((name) => findSurahs(name).includes(number)),
    );
    expect(missed).toEqual([]);
  });

  it('finds nothing for an unrelated word', () => {
    expect(findSurahs('weather')).toEqual([]);
  });
});
