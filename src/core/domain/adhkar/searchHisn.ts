import { splitSegmentWords, type Dhikr, type HisnChapter, type TextSegment } from './hisn';
import { normalizeText, parseInteger } from '../text/normalizeText';

export const MAX_HISN_QUERY_LENGTH = 1000;
const MIN_TEXT_QUERY_LENGTH = 2;
const EXCERPT_CONTEXT = { wordsBefore: 3, wordsAfter: 7 };

export interface SearchableDhikr {
  dhikr: Dhikr;
  /** The non-empty `searchWords` of every segment, joined by spaces. */
  searchText: string;
}

interface ExcerptWord {
  text: string;
  typeface: TextSegment['typeface'];
  isMatch: boolean;
}

interface Excerpt {
  words: ExcerptWord[];
  isStartCut: boolean;
  isEndCut: boolean;
}

/** A title matches when it contains every word of `query`, in any order. A number matches its chapter. */
export function searchChapters(chapters: readonly HisnChapter[], query: string): HisnChapter[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];
  const queryWords = normalizedQuery.split(' ');
  const number = parseInteger(query);
  return chapters.filter(
    (chapter) => chapter.number === number || queryWords.every((word) => chapter.searchText.includes(word)),
  );
}

/** A dhikr matches when it contains `query` as one phrase. */
export function searchAdhkar(entries: readonly SearchableDhikr[], query: string): Dhikr[] {
  const phrase = normalizeText(query);
  if (phrase.length < MIN_TEXT_QUERY_LENGTH) return [];
  return entries.filter(({ searchText }) => searchText.includes(phrase)).map(({ dhikr }) => dhikr);
}

/** Returns the words around the first match of `query`, which must occur in `dhikr`. */
export function createExcerpt({ steps }: Dhikr, query: string): Excerpt {
  let searchText = '';
  const positionedWords = steps.flatMap(({ segments }) =>
    segments.flatMap(({ text, typeface, searchWords }, segmentIndex) =>
      splitSegmentWords(segmentIndex === segments.length - 1 ? `${text} ` : text).map((word, wordIndex) => {
        const start = searchText.length;
        if (searchWords[wordIndex]) searchText += `${searchWords[wordIndex]} `;
        return { text: word, typeface, start, end: start + searchWords[wordIndex].length };
      }),
    ),
  );

  const phrase = normalizeText(query);
  const matchStart = searchText.indexOf(phrase);
  const words = positionedWords.map(({ text, typeface, start, end }) => ({
    text: text.replaceAll('\n', ' '),
    typeface,
    isMatch: start < matchStart + phrase.length && end > matchStart,
  }));
  const matchFlags = words.map((word) => word.isMatch);
  const startIndex = Math.max(matchFlags.indexOf(true) - EXCERPT_CONTEXT.wordsBefore, 0);
  const endIndex = matchFlags.lastIndexOf(true) + 1 + EXCERPT_CONTEXT.wordsAfter;
  return {
    words: words.slice(startIndex, endIndex),
    isStartCut: startIndex > 0,
    isEndCut: endIndex < words.length,
  };
}
