import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/constants/theme';
import { findWordRuns, type LineBox, type WordBox } from '@/src/core/domain/mushaf/layoutPage';
import type { WordState, WordStateResolver } from '@/src/core/domain/mushaf/types';

import { Glyphs } from './Glyphs';

const FIRST_GLYPH = '\uFC41';
const FADED_OPACITY = 0.32;
const MARGIN_MARK_SIZE = 6;
const UNDERLINE_DOT_COUNT = 4;

interface LineStyle {
  fontFamily: string;
  fontSize: number;
  firstGlyphWidthEm: number;
  colors: Palette;
}

function drawGlyphs(
  box: WordBox,
  state: WordState,
  { fontFamily, fontSize, firstGlyphWidthEm, colors }: LineStyle,
): ReactNode {
  const { word, left, width } = box;
  const shared = {
    fontFamily,
    fontSize,
    color: word.isMarker ? colors.ornament : colors.ink,
    opacity: state.visibility === 'faded' ? FADED_OPACITY : undefined,
    centerY: box.top + box.height / 2,
  };
  if (word.glyphs.length === 1 || word.glyphs[0] !== FIRST_GLYPH) {
    return <Glyphs {...shared} glyphs={word.glyphs} centerX={left + width / 2} width={width} />;
  }

  // Every page font kerns its first two glyphs into each other, which separate text nodes prevent.
  const firstWidth = firstGlyphWidthEm * fontSize;
  const restWidth = width - firstWidth;
  return (
    <>
      <Glyphs
        {...shared}
        glyphs={FIRST_GLYPH}
        centerX={left + restWidth + firstWidth / 2}
        width={firstWidth}
      />
      <Glyphs {...shared} glyphs={word.glyphs.slice(1)} centerX={left + restWidth / 2} width={restWidth} />
    </>
  );
}

function drawPlaceholder(
  { left, top, width, height }: WordBox,
  isCurrent: boolean,
  colors: Palette,
): ReactNode {
  return (
    <View
      style={{
        position: 'absolute',
        left: left + 2,
        top: top + height * 0.66,
        width: Math.max(width - 4, 3),
        height: isCurrent ? 4 : 2,
        borderRadius: 2,
        backgroundColor: isCurrent ? colors.accent : colors.inkPlaceholder,
      }}
    />
  );
}

function drawUnderline(
  { left, top, width, height }: WordBox,
  underline: WordState['underline'],
  colors: Palette,
): ReactNode {
  const bounds = { position: 'absolute', left, top: top + height - 4, width } as const;
  const stroke = { height: 3, borderRadius: 2, backgroundColor: colors.warning };
  if (underline === 'solid') return <View style={[bounds, stroke]} />;
  return (
    <View style={[bounds, { flexDirection: 'row', justifyContent: 'space-evenly' }]}>
      {Array.from({ length: UNDERLINE_DOT_COUNT }, (_, index) => (
        <View key={index} style={[stroke, { width: 3 }]} />
      ))}
    </View>
  );
}

interface TextLineProps extends LineStyle {
  box: LineBox;
  getWordState?: WordStateResolver;
}

/** Draws under the glyphs of every line, since ink reaches into the adjacent lines. */
export function LineHighlights({
  box,
  getWordState,
  colors,
}: Pick<TextLineProps, 'box' | 'getWordState' | 'colors'>): ReactNode {
  return findWordRuns(box.words, (word) => getWordState?.(word)?.isHighlighted === true).map(
    ({ left, top, width, height }) => (
      <View
        key={left}
        testID="word-highlight"
        style={{
          position: 'absolute',
          left: left - 2,
          top: top + 2,
          width: width + 4,
          height: height - 4,
          borderRadius: 8,
          backgroundColor: colors.inkHighlight,
        }}
      />
    ),
  );
}

export function TextLine({ box, getWordState, ...style }: TextLineProps): ReactNode {
  const states = box.words.map(({ word }) => getWordState?.(word) ?? {});
  return (
    <>
      {box.words.map((wordBox, index) => {
        const state = states[index];
        const isHidden = state.visibility === 'hidden' || state.visibility === 'current';
        return (
          <Fragment key={index}>
            {isHidden
              ? drawPlaceholder(wordBox, state.visibility === 'current', style.colors)
              : drawGlyphs(wordBox, state, style)}
            {state.underline && drawUnderline(wordBox, state.underline, style.colors)}
          </Fragment>
        );
      })}
      {states.some((state) => state.hasMarginMark) && (
        <View
          testID="margin-mark"
          style={{
            position: 'absolute',
            left: box.left + box.width + 2,
            top: box.top + (box.height - MARGIN_MARK_SIZE) / 2,
            width: MARGIN_MARK_SIZE,
            height: MARGIN_MARK_SIZE,
            borderRadius: MARGIN_MARK_SIZE,
            backgroundColor: style.colors.warning,
          }}
        />
      )}
    </>
  );
}
