import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { QueryView } from '@/components/ui/QueryView';
import { getPageFontFamily, usePageContent } from '@/hooks/mushaf/usePageContent';
import { useTheme } from '@/providers/ThemeProvider';
import { findWordAt, layoutPage, type LineBox } from '@/src/core/domain/mushaf/layoutPage';
import type { PageContent, PageWord, WordStateResolver } from '@/src/core/domain/mushaf/types';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { AyahTargets } from './page/AyahTargets';
import { BasmalahLine } from './page/BasmalahLine';
import { OpeningFrame } from './page/OpeningFrame';
import { PageSkeleton } from './page/PageSkeleton';
import { SurahBand } from './page/SurahBand';
import { LineHighlights, TextLine } from './page/TextLine';

const LONG_PRESS_DURATION_MS = 380;
const MAX_TAP_DISTANCE = 12;
const FRAMED_BAND_INSET_RATIO = 0.1;

export interface MushafPageProps {
  page: number;
  width: number;
  height: number;
  /** A new function redraws the page, so keep its identity while no state on this page changes. */
  getWordState?: WordStateResolver;
  /** Receives the word nearest to the tap, or null outside the text lines. */
  onPress?(word: PageWord | null): void;
  /** Called on a long press, and when a screen reader activates an ayah. */
  onSelectAyah?(reference: AyahReference): void;
}

function LoadedPage({
  content,
  width,
  height,
  getWordState,
  onPress,
  onSelectAyah,
}: MushafPageProps & { content: PageContent }): ReactNode {
  const { colors } = useTheme();
  const layout = useMemo(() => layoutPage(content, { width, height }), [content, width, height]);
  const { page, firstGlyphWidthEm } = content;
  const { fontSize, frame } = layout;

  const longPress = Gesture.LongPress()
    .withTestId(`page-${page}-long-press`)
    .enabled(onSelectAyah !== undefined)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const word = findWordAt(layout, x, y);
      if (word) onSelectAyah?.({ surah: word.surah, ayah: word.ayah });
    });
  const tap = Gesture.Tap()
    .withTestId(`page-${page}-tap`)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(findWordAt(layout, x, y)));

  function drawLine(box: LineBox): ReactNode {
    const { line, top } = box;
    if (line.type === 'basmalah') return <BasmalahLine key={top} bounds={box} fontSize={fontSize} />;
    if (line.type === 'header') {
      const inset = frame ? box.width * FRAMED_BAND_INSET_RATIO : 0;
      return (
        <View
          key={top}
          style={{ position: 'absolute', left: box.left + inset, top: frame ? top - 8 : top + 1 }}
        >
          <SurahBand surah={line.surah} width={box.width - 2 * inset} height={box.height - 4} />
        </View>
      );
    }
    return (
      <TextLine
        key={top}
        box={box}
        getWordState={getWordState}
        fontFamily={getPageFontFamily(page)}
        fontSize={fontSize}
        firstGlyphWidthEm={firstGlyphWidthEm}
        colors={colors}
      />
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(longPress, tap)} touchAction="pan-y">
      <View testID={`mushaf-page-${page}`} collapsable={false} style={{ width, height }}>
        <View aria-hidden style={styles.inkLayer}>
          {frame && <OpeningFrame {...frame} />}
          {getWordState &&
            layout.lines.map((box) => (
              <LineHighlights key={box.top} box={box} getWordState={getWordState} colors={colors} />
            ))}
          {layout.lines.map(drawLine)}
        </View>
        <AyahTargets
          ayahs={content.ayahs}
          layout={layout}
          getWordState={getWordState}
          onSelectAyah={onSelectAyah}
        />
      </View>
    </GestureDetector>
  );
}

/** One printed page, line for line. The reader, search, the player and Recite all draw through it. */
export const MushafPage = memo(function MushafPage(props: MushafPageProps): ReactNode {
  const query = usePageContent(props.page);
  return (
    <View style={{ width: props.width, height: props.height, direction: 'ltr' }}>
      <QueryView query={query} placeholder={<PageSkeleton height={props.height} />}>
        {(content) => <LoadedPage {...props} content={content} />}
      </QueryView>
    </View>
  );
});

const styles = StyleSheet.create({
  inkLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
