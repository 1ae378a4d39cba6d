import { DAILY_CHAPTER, type SectionKey } from '@/src/core/domain/adhkar/hisn';

import type { SourceCategory } from './readSource';

interface SectionSource {
  categoryIndex: number;
  itemIndexes: number[];
}

/**
 * The source shuffles the morning and evening lists and adds items that the book lacks. These are the book's
 * items in the book's order. Dhikr ids derive from these positions, so a released order must not change.
 */
const IRREGULAR_SECTIONS: Partial<Record<SectionKey, SectionSource>> = {
  morning: {
    categoryIndex: 0,
    itemIndexes: [30, 19, 24, 20, 0, 1, 25, 16, 21, 4, 5, 18, 6, 9, 17, 23, 7, 8, 2, 29, 27, 3, 15, 26, 28],
  },
  evening: {
    categoryIndex: 1,
    itemIndexes: [28, 21, 0, 1, 2, 3, 18, 23, 26, 6, 7, 20, 8, 11, 19, 27, 9, 10, 4, 17, 24, 12, 22],
  },
  // The source merges chapters 3 and 4.
  3: { categoryIndex: 4, itemIndexes: [0] },
  4: { categoryIndex: 4, itemIndexes: [1, 2] },
};

/** Categories 132 and 133 (ruqyah) are not in the book, so no chapter maps to them. */
export function getCategoryIndex(chapter: number): number {
  if (chapter === DAILY_CHAPTER) return 0;
  if (chapter < 4) return chapter + 1;
  return chapter < DAILY_CHAPTER ? chapter : chapter - 1;
}

export function getSectionSource(section: SectionKey, categories: readonly SourceCategory[]): SectionSource {
  const irregularSource = IRREGULAR_SECTIONS[section];
  if (irregularSource) return irregularSource;
  const categoryIndex = getCategoryIndex(Number(section));
  return { categoryIndex, itemIndexes: [...categories[categoryIndex].items.keys()] };
}
