import { memo, useMemo, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { usePreference } from '@/providers/ServicesProvider';
import { calculateNaturalPageHeight } from '@/src/core/domain/mushaf/layoutPage';
import type { WordStateResolver } from '@/src/core/domain/mushaf/types';
import { isSameAyah } from '@/src/core/domain/quran/references';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { calculatePageWidth, MIN_FITTED_HEIGHT } from '../FittedMushafPage';
import { MushafPage } from '../MushafPage';
import { ReflowedPage } from '../ReflowedPage';
import { FOOTER_HEIGHT, HEADER_HEIGHT, PageFooter, PageHeader } from './pageMargins';

export interface Highlight {
  reference: AyahReference;
  /** Without it, the whole ayah is highlighted. */
  wordIndexes?: number[];
}

interface ReaderPageProps {
  page: number;
  width: number;
  /** The viewport's height in paged mode. Without it, the page takes its natural height. */
  height?: number;
  hasMargins: boolean;
  highlight?: Highlight;
  onPress(): void;
  onSelectAyah(reference: AyahReference): void;
}

function createHighlighter({ reference, wordIndexes }: Highlight): WordStateResolver {
  return (word) => {
    const isHighlighted = isSameAyah(word, reference) && (wordIndexes?.includes(word.wordIndex) ?? true);
    return isHighlighted ? { isHighlighted } : undefined;
  };
}

export const ReaderPage = memo(function ReaderPage({
  page,
  width,
  height,
  hasMargins,
  highlight,
  onPress,
  onSelectAyah,
}: ReaderPageProps): ReactNode {
  const pageStyle = usePreference('pageStyle');
  const getWordState = useMemo(() => highlight && createHighlighter(highlight), [highlight]);
  const pageWidth = calculatePageWidth(width);
  const shared = { page, getWordState, onPress, onSelectAyah };

  const bodyHeight = (height ?? 0) - (hasMargins ? HEADER_HEIGHT + FOOTER_HEIGHT : 0);
  const isFitted = pageStyle === 'print' && bodyHeight >= MIN_FITTED_HEIGHT;

  function renderMargin(content: ReactNode): ReactNode {
    return (
      <Pressable accessible={false} onPress={onPress} style={{ width: pageWidth }}>
        {content}
      </Pressable>
    );
  }

  const content = (
    <View className="items-center">
      {hasMargins && renderMargin(<PageHeader page={page} />)}
      {pageStyle === 'text' ? (
        <ReflowedPage {...shared} width={pageWidth} />
      ) : (
        <MushafPage
          {...shared}
          width={pageWidth}
          height={isFitted ? bodyHeight : calculateNaturalPageHeight(pageWidth)}
        />
      )}
      {hasMargins && renderMargin(<PageFooter page={page} />)}
    </View>
  );
  return height === undefined || isFitted ? content : <ScrollView style={{ height }}>{content}</ScrollView>;
});
