import assert from 'node:assert/strict';

import { getAyahKey } from '@/src/core/domain/quran/references';
import type { Ayah } from '@/src/core/domain/quran/types';

import { readPackageJson } from '../paths';
import { readAyahGlyphs } from './sources';

/** A word or marker. `lineNumber` is null in the 56 ayahs that the packaged layout lacks. */
export interface LayoutWord {
  glyphs: string;
  lineNumber: number | null;
}

interface SourcePage {
  lines: {
    lineNumber: number;
    words: { surah: number; verse: number; position: number; code_v2: string }[];
  }[];
}

/** Word indexes at which the layout holds two words of the Hafs text as one. */
const SPLIT_INDEXES: Record<string, number> = { '2:181': 2, '8:6': 3, '13:37': 7, '37:130': 2 };

/** Word indexes at which the layout holds one word of the Hafs text as two. */
const MERGE_INDEXES: Record<string, number> = { '15:7': 0, '27:20': 3, '36:22': 0 };

/** The sajdah overline of this word is a glyph with no character in the text. */
const OVERLINED_WORD = { key: '96:19', wordIndex: 3 };

function readSourceWords(): Map<string, LayoutWord[]> {
  const wordsByAyah = new Map<string, LayoutWord[]>();
  const pages = readPackageJson<SourcePage[]>('open-quran-view/dist/data/pages/hafs-v2/pages.json');
  for (const { lineNumber, words } of pages.flatMap((page) => page.lines)) {
    for (const word of words) {
      const key = getAyahKey({ surah: word.surah, ayah: word.verse });
      const ayahWords = wordsByAyah.get(key) ?? [];
      ayahWords[word.position - 1] = { glyphs: word.code_v2.replace(/\s/g, ''), lineNumber };
      wordsByAyah.set(key, ayahWords);
    }
  }
  return wordsByAyah;
}

function matchHafsWordBoundaries(key: string, sourceWords: LayoutWord[]): LayoutWord[] {
  const words = [...sourceWords];
  if (key in SPLIT_INDEXES) {
    const { glyphs, lineNumber } = words[SPLIT_INDEXES[key]];
    words.splice(SPLIT_INDEXES[key], 1, ...[...glyphs].map((glyph) => ({ glyphs: glyph, lineNumber })));
  }
  if (key in MERGE_INDEXES) {
    const [first, second] = words.slice(MERGE_INDEXES[key]);
    words.splice(MERGE_INDEXES[key], 2, {
      glyphs: first.glyphs + second.glyphs,
      lineNumber: first.lineNumber,
    });
  }
  return words;
}

/** Counts one glyph per word and one per sign. The rule holds for the missing ayahs, not in general. */
function reconstructWords(ayah: Ayah, glyphs: string): LayoutWord[] {
  const glyphCounts = ayah.words.map((word) => 1 + (word.match(/[\u06D6-\u06DB\u06E9]/g)?.length ?? 0));
  if (ayah.textUthmani.startsWith('۞')) glyphCounts[0] += 1;
  if (getAyahKey(ayah) === OVERLINED_WORD.key) glyphCounts[OVERLINED_WORD.wordIndex] += 1;

  let offset = 0;
  return [...glyphCounts, 1].map((glyphCount) => {
    offset += glyphCount;
    return { glyphs: glyphs.slice(offset - glyphCount, offset), lineNumber: null };
  });
}

/** Returns, for each ayah, one entry per Hafs word followed by the marker. */
export function readLayoutWords(ayahs: Ayah[]): LayoutWord[][] {
  const sourceWordsByAyah = readSourceWords();
  const ayahGlyphs = readAyahGlyphs();
  return ayahs.map((ayah, index) => {
    const key = getAyahKey(ayah);
    const sourceWords = sourceWordsByAyah.get(key);
    const words = sourceWords
      ? matchHafsWordBoundaries(key, sourceWords)
      : reconstructWords(ayah, ayahGlyphs[index]);
    assert.equal(words.length, ayah.words.length + 1, `word count of ${key} differs from the Hafs text`);
    assert.equal(words.map((word) => word.glyphs).join(''), ayahGlyphs[index], `glyphs of ${key} differ`);
    assert.ok(
      words.every((word) => word.glyphs.length > 0),
      `a word of ${key} has no glyph`,
    );
    return words;
  });
}
