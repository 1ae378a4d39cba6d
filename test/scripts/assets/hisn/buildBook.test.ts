import { applyCorrections, type Correction, type Draft } from '@/scripts/assets/hisn/applyCorrections';
import { buildBook } from '@/scripts/assets/hisn/buildBook';
import { readSource } from '@/scripts/assets/hisn/readSource';
import { cleanText } from '@/scripts/assets/hisn/typography';
import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { getStepText, type Dhikr } from '@/src/core/domain/adhkar/hisn';
import type { Ayah } from '@/src/core/domain/quran/types';

let ayahs: Ayah[];
let book: ReturnType<typeof buildBook>;

const getDhikr = (id: string) => book.adhkar.find((dhikr) => dhikr.id === id)!;
const getText = (dhikr: Dhikr) => dhikr.steps.map(getStepText).join(' ');

function buildChangedSource(categoryIndex: number, changeText: (text: string) => string) {
  const categories = readSource().map((category, index) =>
    index === categoryIndex
      ? { ...category, items: category.items.map((item) => ({ ...item, zikr: changeText(item.zikr) })) }
      : category,
  );
  return buildBook(categories, ayahs);
}

beforeAll(async () => {
  const range = { from: { surah: 1, ayah: 1 }, to: { surah: 114, ayah: 6 } };
  ayahs = await createNodeRepositories().quran.listAyahsInRange(range);
  book = buildBook(readSource(), ayahs);
});

describe('the built book', () => {
  it('has 132 chapters, each with both titles and a dhikr', () => {
    expect(
      book.chapters.filter((chapter) => chapter.titleArabic && chapter.titleEnglish && chapter.dhikrCount),
    ).toHaveLength(132);
  });

  it.each([
    ['4.1', 'تُبْلِي'],
    ['morning.7', 'أَبُوءُ لَكَ'],
    ['evening.18', 'رَبِّ الْعَالَمِينَ'],
    ['41.1', 'بِفَضْلِكَ'],
    ['132.1', 'جُنْحُ اللَّيْلِ'],
  ])('keeps id %s on the dhikr with "%s"', (id, phrase) => {
    expect(getText(getDhikr(id)).normalize('NFC')).toContain(phrase.normalize('NFC'));
  });

  it.each([
    ['17.1', [3]],
    ['25.4', [33, 1]],
    ['28.8', [33, 33, 34]],
    ['124.1', [0, 3, 7]],
    ['morning.21', [100]],
    ['evening.21', [10]],
  ])('gives %s the step targets %j', (id, targets) => {
    expect(getDhikr(id).steps.map((step) => step.target)).toEqual(targets);
  });

  it('takes a whole ayah from the Quran text, with its marker', () => {
    const [ayahAlKursi] = ayahs.filter(({ surah, ayah }) => surah === 2 && ayah === 255);
    const quranSegments = getDhikr('morning.1').steps[0].segments.filter(
      ({ typeface }) => typeface === 'quran',
    );

    expect(quranSegments.map(({ text }) => text)).toEqual([`${ayahAlKursi.words.join(' ')}\u00A0٢٥٥`]);
  });

  it('leaves no source artefact in the adhkar', () => {
    const texts = book.adhkar.flatMap(({ steps }) =>
      steps.flatMap(({ segments }) =>
        segments.filter(({ typeface }) => typeface === 'dhikr').map(({ text }) => text),
      ),
    );

    expect(
      texts.filter((text) => /\u0640|\(\(|\)\)|[*,a-z]| \p{M}|[\u064B-\u0650\u0652]{2}/u.test(text)),
    ).toEqual([]);
  });

  it('fails when the source no longer has a corrected error', () => {
    expect(() => buildChangedSource(40, (text) => text.replace('بِفَضْلِكِ', 'بِفَضْلِكَ'))).toThrow(
      'Hisn correction of 40.0 no longer applies',
    );
  });

  it('fails when a Quran passage differs from its ayah', () => {
    expect(() => buildChangedSource(116, (text) => text.replace('حَسَنَةً', ''))).toThrow(
      'does not occur in 2:201',
    );
  });
});

describe('a correction', () => {
  function applyToText(text: string, correction: Correction) {
    const draft: Draft = { text: cleanText(text), steps: [{ target: 1 }], ayahRanges: [] };
    applyCorrections(new Map([['0.0', draft]]), [correction]);
    return draft.text;
  }
  const ENTRY = { ids: ['0.0'], reason: 'test' };

  it('adds missing vowels but never changes one', () => {
    expect(applyToText('كتب كُتِبَ', { ...ENTRY, vowels: 'كَتَبَ' })).toBe('كَتَبَ كُتِبَ');
  });

  it.each<[string, Correction]>([
    ['its phrase occurs twice', { ...ENTRY, replace: 'قلم', with: 'علم' }],
    ['its target is already set', { ...ENTRY, target: 1 }],
    ['one of its words matches nothing', { ...ENTRY, vowels: 'قَلَمٌ بَابٌ' }],
    ['two of its words match the same word', { ...ENTRY, vowels: 'قَلَمٌ قَلَمٍ' }],
    ['its id is not in the book', { ...ENTRY, ids: ['9.9'], target: 3 }],
  ])('fails when %s', (_, correction) => {
    expect(() => applyToText('قلم قلم', correction)).toThrow('no longer applies');
  });
});
