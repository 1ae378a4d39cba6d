import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';
import { getBoundingRectangle, type PageLayout } from '@/src/core/domain/mushaf/layoutPage';
import type { PageAyah, WordStateResolver } from '@/src/core/domain/mushaf/types';
import { getAyahKey, isSameAyah } from '@/src/core/domain/quran/references';
import { splitWords } from '@/src/core/domain/quran/splitWords';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { createAyahAccessibilityProps } from './createAyahAccessibilityProps';

interface AyahTargetsProps {
  ayahs: PageAyah[];
  layout: PageLayout;
  getWordState?: WordStateResolver;
  onSelectAyah?(reference: AyahReference): void;
}

/** Gives screen readers one element per ayah, with the Unicode text of its visible words. */
export function AyahTargets({ ayahs, layout, getWordState, onSelectAyah }: AyahTargetsProps): ReactNode {
  const { t, formatter } = useLocale();
  const pageBoxes = layout.lines.flatMap((line) => line.words);
  return ayahs.map((ayah) => {
    const boxes = pageBoxes.filter(({ word }) => isSameAyah(word, ayah));
    const visibleWords = splitWords(ayah.textUthmani).filter((_, wordIndex) => {
      const visibility = getWordState?.(boxes[wordIndex].word)?.visibility;
      return visibility !== 'hidden' && visibility !== 'current';
    });
    return (
      <View
        key={getAyahKey(ayah)}
        {...createAyahAccessibilityProps({ t, formatter }, ayah, visibleWords, onSelectAyah)}
        style={{ position: 'absolute', ...getBoundingRectangle(boxes) }}
      />
    );
  });
}
