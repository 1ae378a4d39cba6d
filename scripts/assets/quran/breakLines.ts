import type { PageWord } from '@/src/core/domain/mushaf/types';

export interface SegmentWord {
  word: PageWord;
  lineNumber: number | null;
}

const TYPICAL_LINE_WIDTH_EM = 15.56;
const MAX_LINE_WIDTH_EM = 16.3;
const MIN_FINAL_LINE_WIDTH_EM = 7;
export const MIN_JUSTIFIED_LINE_WIDTH_EM = 14.5;

export function measureLine(words: PageWord[]): number {
  return words.reduce((total, word) => total + word.widthEm, 0);
}

/** Returns the source's lines, or null when an ayah is missing or a word is on the wrong line. */
function getSourceLines(segment: SegmentWord[]): PageWord[][] | null {
  const lines: PageWord[][] = [];
  let previousLineNumber = 0;
  for (const { word, lineNumber } of segment) {
    if (lineNumber === null || lineNumber < previousLineNumber) return null;
    if (lineNumber > previousLineNumber) lines.push([]);
    lines[lines.length - 1].push(word);
    previousLineNumber = lineNumber;
  }
  return lines.some((line) => measureLine(line) > MAX_LINE_WIDTH_EM) ? null : lines;
}

/** Minimises the squared deviation of each line from the typical width. A surah may end on a short line. */
function calculateLines(words: PageWord[], endsSurah: boolean): PageWord[][] {
  const bestByWordCount = [{ cost: 0, lines: [] as PageWord[][] }];
  for (let end = 1; end <= words.length; end += 1) {
    bestByWordCount[end] = { cost: Infinity, lines: [] };
    for (let start = 0; start < end; start += 1) {
      const line = words.slice(start, end);
      const widthEm = measureLine(line);
      const isShort = widthEm >= MIN_FINAL_LINE_WIDTH_EM && widthEm < MIN_JUSTIFIED_LINE_WIDTH_EM;
      const lineCost =
        endsSurah && end === words.length && isShort ? 0 : (widthEm - TYPICAL_LINE_WIDTH_EM) ** 2;
      const cost = bestByWordCount[start].cost + lineCost;
      if (cost < bestByWordCount[end].cost) {
        bestByWordCount[end] = { cost, lines: [...bestByWordCount[start].lines, line] };
      }
    }
  }
  return bestByWordCount[words.length].lines;
}

/** Breaks the words of one surah on one page into the printed lines. */
export function breakLines(segment: SegmentWord[], endsSurah: boolean): PageWord[][] {
  const words = segment.map(({ word }) => word);
  return getSourceLines(segment) ?? calculateLines(words, endsSurah);
}
