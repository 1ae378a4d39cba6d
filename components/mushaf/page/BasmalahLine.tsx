import type { ReactNode } from 'react';

import { BASMALAH_PAGE, getPageFontFamily } from '@/hooks/mushaf/usePageContent';
import { useTheme } from '@/providers/ThemeProvider';
import type { Rectangle } from '@/src/core/domain/mushaf/layoutPage';

import { Glyphs } from './Glyphs';

/** The first four glyphs of page 1, with their advance widths. */
const WORDS = [
  { glyphs: '\uFC41', widthEm: 1.7252 },
  { glyphs: '\uFC42', widthEm: 0.8624 },
  { glyphs: '\uFC43', widthEm: 1.2904 },
  { glyphs: '\uFC44', widthEm: 2.0052 },
];
const WORD_GAP_EM = 0.08;

function measureWords(words: typeof WORDS): number {
  return words.reduce((total, { widthEm }) => total + widthEm + WORD_GAP_EM, 0);
}

export function BasmalahLine({ bounds, fontSize }: { bounds: Rectangle; fontSize: number }): ReactNode {
  const { colors } = useTheme();
  const right = bounds.left + (bounds.width + measureWords(WORDS) * fontSize) / 2;
  return WORDS.map(({ glyphs, widthEm }, index) => (
    <Glyphs
      key={glyphs}
      glyphs={glyphs}
      fontFamily={getPageFontFamily(BASMALAH_PAGE)}
      fontSize={fontSize}
      color={colors.ink}
      centerX={right - (measureWords(WORDS.slice(0, index)) + (widthEm + WORD_GAP_EM) / 2) * fontSize}
      centerY={bounds.top + bounds.height / 2}
      width={widthEm * fontSize}
    />
  ));
}
