import {
  CHAPTER_COUNT,
  DAILY_CHAPTER,
  getChapterNumber,
  getDhikrIdPrefix,
  listChapterSections,
  type Dhikr,
  type DhikrStep,
  type HadithCollection,
  type HisnChapter,
} from '@/src/core/domain/adhkar/hisn';
import type { Ayah } from '@/src/core/domain/quran/types';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

import { applyCorrections, findUniquePhrase, type Draft } from './applyCorrections';
import { getCategoryIndex, getSectionSource } from './bookStructure';
import { CORRECTIONS, DAILY_CHAPTER_OPENING } from './corrections';
import { createSegments } from './createSegments';
import { ENGLISH_TITLES } from './englishTitles';
import type { SourceCategory } from './readSource';
import { bracketQuranLine, cleanText, formatQuotations, hasBalancedBrackets } from './typography';

const CHAPTER_NUMBERS = Array.from({ length: CHAPTER_COUNT }, (_, index) => index + 1);
const SECTION_KEYS = CHAPTER_NUMBERS.flatMap(listChapterSections);

/** The source ends only some items with a full stop. An ellipsis stays. */
const TRAILING_PUNCTUATION = /[، ]+$|(?<!\.)\.$/;

/** Keyed by the source's own spellings. Its other references name surahs, which `ayahRanges` covers. */
const HADITH_COLLECTIONS: Partial<Record<string, HadithCollection>> = {
  البخاري: 'bukhari',
  مسلم: 'muslim',
  'أبو داود': 'abuDawud',
  الترمذي: 'tirmidhi',
  'ابن ماجة': 'ibnMajah',
  أحمد: 'ahmad',
  الطبراني: 'tabarani',
  'أبن السني': 'ibnAlSunni',
};

function createDraft(text: string, target = 1): Draft {
  return { text: bracketQuranLine(cleanText(text)), steps: [{ target }], ayahRanges: [] };
}

function createSteps({ text, steps, ayahRanges }: Draft, ayahs: readonly Ayah[]): DhikrStep[] {
  const passageCount = text.split('﴿').length - 1;
  if (passageCount !== ayahRanges.length) {
    throw new Error(`"${text}" has ${passageCount} Quran passages, but ${ayahRanges.length} ayah ranges`);
  }
  // A quotation can span steps, and their layout already sets them apart.
  const formattedText =
    steps.length > 1 ? formatQuotations(text).replace(/[«»]/g, '') : formatQuotations(text);
  const startIndexes = steps.map(({ from }) => (from ? findUniquePhrase(formattedText, from) : 0));
  return steps.map(({ target }, index) => {
    const stepText = formattedText
      .slice(startIndexes[index], startIndexes[index + 1])
      .replace(TRAILING_PUNCTUATION, '');
    if (!hasBalancedBrackets(stepText)) throw new Error(`"${stepText}" has unbalanced brackets`);
    return { segments: createSegments(stepText, ayahRanges, ayahs), target };
  });
}

export function buildBook(
  categories: readonly SourceCategory[],
  ayahs: readonly Ayah[],
): { chapters: HisnChapter[]; adhkar: Dhikr[] } {
  const items = SECTION_KEYS.flatMap((section) => {
    const { categoryIndex, itemIndexes } = getSectionSource(section, categories);
    return itemIndexes.map((itemIndex, index) => {
      const { zikr, count, reference } = categories[categoryIndex].items[itemIndex];
      return {
        id: `${getDhikrIdPrefix(section)}${index + 1}`,
        sourceId: `${categoryIndex}.${itemIndex}`,
        section,
        reference,
        draft: createDraft(zikr, Number(count) || 1),
      };
    });
  });
  const titles = CHAPTER_NUMBERS.map((number) => {
    const { title } = categories[getCategoryIndex(number)];
    // The source appends a search keyword to some titles. It stays searchable but is not shown.
    const [name, keyword = ''] = title.split(' - ');
    return { number, sourceId: `title.${number}`, keyword, draft: createDraft(name) };
  });
  applyCorrections(
    new Map([...items, ...titles].map(({ sourceId, draft }) => [sourceId, draft])),
    CORRECTIONS,
  );

  const adhkar = items.map(({ id, section, reference, draft }) => ({
    id,
    section,
    steps: createSteps(draft, ayahs),
    target: draft.steps.reduce((sum, step) => sum + step.target, 0),
    hadithCollection: HADITH_COLLECTIONS[reference] ?? null,
    ayahRanges: draft.ayahRanges,
  }));
  const chapters = titles.map(({ number, keyword, draft }) => ({
    number,
    titleArabic: draft.text,
    titleEnglish: ENGLISH_TITLES[number],
    opening: number === DAILY_CHAPTER ? DAILY_CHAPTER_OPENING : null,
    dhikrCount: adhkar.filter(({ section }) => getChapterNumber(section) === number).length,
    searchText: normalizeText(`${draft.text} ${keyword} ${ENGLISH_TITLES[number]}`),
  }));
  return { chapters, adhkar };
}
