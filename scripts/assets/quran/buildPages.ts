import { openSync, type Font } from 'fontkit';
import assert from 'node:assert/strict';
import path from 'node:path';

import type { PageContent, PageLine } from '@/src/core/domain/mushaf/types';
import { PAGE_COUNT } from '@/src/core/domain/quran/constants';
import { getSurah } from '@/src/core/domain/quran/quranIndex';
import type { Ayah } from '@/src/core/domain/quran/types';

import { GENERATED_DIRECTORY } from '../paths';
import { breakLines, measureLine, MIN_JUSTIFIED_LINE_WIDTH_EM, type SegmentWord } from './breakLines';
import { readLayoutWords, type LayoutWord } from './readLayoutWords';
import { FIRST_GLYPH_CODE } from './sources';

export type BuiltPage = Omit<PageContent, 'ayahs'>;

const SURAHS_WITHOUT_BASMALAH_LINE = [1, 9];

export function getExpectedLineCount(page: number): number {
  return page <= 2 ? 8 : 15;
}

function measureGlyphs(font: Font, glyphs: string): number {
  let advanceWidth = 0;
  for (const glyph of glyphs) {
    const code = glyph.charCodeAt(0);
    assert.ok(font.hasGlyphForCodePoint(code), `${font.familyName} lacks U+${code.toString(16)}`);
    advanceWidth += font.glyphForCodePoint(code).advanceWidth;
  }
  return advanceWidth / font.unitsPerEm;
}

function createSegmentWords(
  { surah, ayah, words }: Ayah,
  layoutWords: LayoutWord[],
  font: Font,
): SegmentWord[] {
  return layoutWords.map(({ glyphs, lineNumber }, wordIndex) => ({
    lineNumber,
    word: {
      surah,
      ayah,
      wordIndex,
      isMarker: wordIndex === words.length,
      glyphs,
      widthEm: measureGlyphs(font, glyphs),
    },
  }));
}

/** Numbers all lines in sequence, so a header can close one page while its surah opens the next. */
export function buildPages(ayahs: Ayah[]): BuiltPage[] {
  const layoutWords = readLayoutWords(ayahs);
  const pendingLines: PageLine[] = [];
  const firstGlyphWidths: number[] = [];

  for (let page = 1; page <= PAGE_COUNT; page += 1) {
    const font = openSync(path.join(GENERATED_DIRECTORY, `fonts/p${page}.ttf`)) as Font;
    firstGlyphWidths.push(measureGlyphs(font, String.fromCharCode(FIRST_GLYPH_CODE)));
    const pageAyahs = ayahs.filter((ayah) => ayah.page === page);

    for (const surah of new Set(pageAyahs.map((ayah) => ayah.surah))) {
      const segmentAyahs = pageAyahs.filter((ayah) => ayah.surah === surah);
      if (segmentAyahs[0].ayah === 1) {
        pendingLines.push({ type: 'header', surah });
        if (!SURAHS_WITHOUT_BASMALAH_LINE.includes(surah)) pendingLines.push({ type: 'basmalah' });
      }
      const segment = segmentAyahs.flatMap((ayah) =>
        createSegmentWords(ayah, layoutWords[ayah.id - 1], font),
      );
      const endsSurah = segmentAyahs[segmentAyahs.length - 1].ayah === getSurah(surah).ayahCount;
      for (const words of breakLines(segment, endsSurah)) {
        const isCentered = page <= 2 || measureLine(words) < MIN_JUSTIFIED_LINE_WIDTH_EM;
        pendingLines.push({ type: 'text', isCentered, words });
      }
    }
  }

  const pages = firstGlyphWidths.map((firstGlyphWidthEm, index) => ({
    page: index + 1,
    firstGlyphWidthEm,
    lines: pendingLines.splice(0, getExpectedLineCount(index + 1)),
  }));
  assert.equal(pendingLines.length, 0, `${pendingLines.length} lines remain after page ${PAGE_COUNT}`);
  return pages;
}
