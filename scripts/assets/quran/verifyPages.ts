import assert from 'node:assert/strict';

import type { PageLine, PageWord } from '@/src/core/domain/mushaf/types';
import { getAyahPage } from '@/src/core/domain/quran/quranIndex';

import { getExpectedLineCount, type BuiltPage } from './buildPages';
import { FIRST_GLYPH_CODE } from './sources';

const EXPECTED_COUNTS = {
  text: 8820,
  header: 114,
  basmalah: 112,
  markers: 6236,
  words: 77_430,
  glyphs: 88_186,
};

function listWords(lines: PageLine[]): PageWord[] {
  return lines.flatMap((line) => (line.type === 'text' ? line.words : []));
}

function verifyPage({ page, lines }: BuiltPage): void {
  assert.equal(lines.length, getExpectedLineCount(page), `page ${page} has ${lines.length} lines`);
  const words = listWords(lines);
  assert.ok(
    words.every((word) => getAyahPage(word) === page),
    `page ${page} holds a word of another page`,
  );
  const glyphs = [...words.map((word) => word.glyphs).join('')];
  assert.ok(
    glyphs.every((glyph, index) => glyph.charCodeAt(0) === FIRST_GLYPH_CODE + index),
    `glyph codes of page ${page} are not consecutive`,
  );
}

/** Throws unless the layout has the counts and the glyph order of the 1421 Madinah print. */
export function verifyPages(pages: BuiltPage[]): void {
  pages.forEach(verifyPage);
  const lines = pages.flatMap((page) => page.lines);
  const words = listWords(lines);
  const countLines = (type: PageLine['type']): number => lines.filter((line) => line.type === type).length;
  assert.deepEqual(
    {
      text: countLines('text'),
      header: countLines('header'),
      basmalah: countLines('basmalah'),
      markers: words.filter((word) => word.isMarker).length,
      words: words.filter((word) => !word.isMarker).length,
      glyphs: words.reduce((total, word) => total + word.glyphs.length, 0),
    },
    EXPECTED_COUNTS,
  );
}
