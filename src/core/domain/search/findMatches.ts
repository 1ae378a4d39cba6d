import { createPlainPattern, createUthmaniPattern } from './createPattern';
import { countEncodedLetters } from './encodeLetters';
import { extractSearchText } from './extractSearchText';
import { countLetters, hasMarks } from './marks';
import { getQueryStatus } from './query';
import type { SearchMatches, SearchPattern, SearchText, SearchTexts, Spelling } from './types';
import type { Ayah } from '../quran/types';

type MarkedLetters = Pick<SearchText, 'letters' | 'marks'>;

function hasMarksFrom({ letters, marks }: MarkedLetters, start: number, markMasks: number[]): boolean {
  let offset = start;
  for (const mask of markMasks) {
    if (letters[offset] === ' ') offset += 1;
    if (!hasMarks(marks, offset, mask)) return false;
    offset += 1;
  }
  return true;
}

/** Returns the offset of the first occurrence at or after `start`, or -1. */
function findOccurrence(text: MarkedLetters, phrase: string, markMasks: number[], start: number): number {
  let offset = text.letters.indexOf(phrase, start);
  if (markMasks.length === 0) return offset;
  while (offset !== -1 && !hasMarksFrom(text, offset, markMasks)) {
    offset = text.letters.indexOf(phrase, offset + 1);
  }
  return offset;
}

function findAyahIds(text: SearchText, phrase: string, markMasks: number[]): number[] {
  const { lineStarts } = text;
  const ayahIds: number[] = [];
  // Ids are 1-based, so lineStarts[ayahId] is where the next ayah starts.
  let ayahId = 1;
  let offset = findOccurrence(text, phrase, markMasks, 0);
  while (offset !== -1) {
    while (lineStarts[ayahId] <= offset) ayahId += 1;
    ayahIds.push(ayahId);
    offset = findOccurrence(text, phrase, markMasks, lineStarts[ayahId]);
  }
  return ayahIds;
}

function findMatchesInSpelling(texts: SearchTexts, query: string, spelling: Spelling): SearchMatches {
  const text = texts[spelling];
  const pattern = spelling === 'plain' ? createPlainPattern(query, text) : createUthmaniPattern(query);
  const idLists = pattern.phrases.map((phrase) => findAyahIds(text, phrase, pattern.markMasks));
  const ayahIds =
    idLists.length === 1 ? idLists[0] : [...new Set(idLists.flat())].sort((first, second) => first - second);
  return { spelling, pattern, ayahIds };
}

/** Searches `spelling`, then the other spelling if that finds nothing. An invalid query has no matches. */
export function findMatches(texts: SearchTexts, query: string, spelling: Spelling): SearchMatches {
  if (getQueryStatus(query) !== 'valid') {
    return { spelling, pattern: { phrases: [], markMasks: [] }, ayahIds: [] };
  }
  const searchText = extractSearchText(query);
  const matches = findMatchesInSpelling(texts, searchText, spelling);
  if (matches.ayahIds.length > 0) return matches;

  const otherMatches = findMatchesInSpelling(texts, searchText, spelling === 'plain' ? 'uthmani' : 'plain');
  return otherMatches.ayahIds.length > 0 ? otherMatches : matches;
}

/** Returns the half-open range of every occurrence in an ayah, counted in letters from its start. */
function findLetterRanges(
  text: SearchText,
  { phrases, markMasks }: SearchPattern,
  ayahId: number,
): { start: number; end: number }[] {
  const bounds = [text.lineStarts[ayahId - 1], text.lineStarts[ayahId]];
  const line = { letters: text.letters.slice(...bounds), marks: text.marks.slice(...bounds) };
  const ranges = [];
  for (const phrase of phrases) {
    let offset = findOccurrence(line, phrase, markMasks, 0);
    while (offset !== -1) {
      const start = countEncodedLetters(line.letters.slice(0, offset));
      ranges.push({ start, end: start + countEncodedLetters(phrase) });
      offset = findOccurrence(line, phrase, markMasks, offset + 1);
    }
  }
  return ranges;
}

/** Returns the indexes of the Mushaf words of `ayah` that any occurrence touches, in ascending order. */
export function findMatchedWordIndexes(texts: SearchTexts, matches: SearchMatches, ayah: Ayah): number[] {
  const ranges = findLetterRanges(texts[matches.spelling], matches.pattern, ayah.id);
  const words = matches.spelling === 'plain' ? ayah.plainWords : ayah.words;
  const lastEnd = Math.max(...ranges.map(({ end }) => end));
  const wordIndexes: number[] = [];
  for (let wordIndex = 0, wordStart = 0; wordStart < lastEnd; wordIndex += 1) {
    const wordEnd = wordStart + countLetters(words[wordIndex]);
    if (ranges.some(({ start, end }) => start < wordEnd && end > wordStart)) wordIndexes.push(wordIndex);
    wordStart = wordEnd;
  }
  return wordIndexes;
}
