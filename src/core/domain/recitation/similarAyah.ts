import type { Match } from './matches';
import type { Passage } from './Passage';
import type { Token } from './tokens';
import { getAyahReference } from '../quran/quranIndex';
import type { AyahReference } from '../quran/types';

export const MIN_DEVIATION_TOKEN_COUNT = 4;
const MAX_DEVIATION_TOKEN_COUNT = 10;
const CONTEXT_WORD_COUNT = 5;
/** Similar ayahs share words between their differences, so this many correct tokens do not end a deviation. */
const MAX_SHARED_TOKEN_COUNT = 2;

/** Tokens that were heard instead of the words from `position` on. */
export interface Deviation {
  position: number;
  tokens: readonly Token[];
}

/** The normalised tokens of an ayah, with a space at each end. */
export interface IndexedAyah {
  ayahId: number;
  text: string;
}

/** Returns the last stretch of four or more tokens that starts and ends with one that is not in the passage. */
export function findDeviation(
  passage: Passage,
  startPosition: number,
  tokens: readonly Token[],
  matches: readonly Match[],
): Deviation | null {
  const stretches: { position: number; start: number; end: number }[] = [];
  let position = startPosition;
  let tokenEnd = 0;

  function addUnmatchedTokens(end: number): void {
    if (end === tokenEnd || position === passage.words.length) return;
    const last = stretches.at(-1);
    if (last && tokenEnd - last.end <= MAX_SHARED_TOKEN_COUNT) {
      last.end = end;
    } else {
      stretches.push({ position, start: tokenEnd, end });
    }
  }

  for (const match of matches.filter(({ quality }) => quality !== 'mistake')) {
    addUnmatchedTokens(match.tokenIndex);
    tokenEnd = match.tokenIndex + match.tokenCount;
    position = Math.max(position, match.position + match.wordCount);
  }
  addUnmatchedTokens(tokens.length);

  const stretch = stretches.filter(({ start, end }) => end - start >= MIN_DEVIATION_TOKEN_COUNT).at(-1);
  return stretch ? { position: stretch.position, tokens: tokens.slice(stretch.start, stretch.end) } : null;
}

function listPhrases(keys: readonly string[], wordCount: number): string[] {
  return keys.slice(wordCount - 1).map((_, index) => ` ${keys.slice(index, index + wordCount).join(' ')} `);
}

function listDeviationKeys({ tokens }: Deviation): string[] {
  return tokens.slice(0, MAX_DEVIATION_TOKEN_COUNT).map(({ key }) => key);
}

/** Returns the phrases of which an ayah must contain one to explain `deviation`. */
export function listDeviationPhrases(deviation: Deviation): string[] {
  return listPhrases(listDeviationKeys(deviation), MIN_DEVIATION_TOKEN_COUNT);
}

/** Returns the candidate that shares the most with `deviation` and the words that led into it. */
export function chooseSimilarAyah(
  passage: Passage,
  deviation: Deviation,
  candidates: readonly IndexedAyah[],
): AyahReference | null {
  const { position } = deviation;
  const contextKeys = passage.words
    .slice(Math.max(position - CONTEXT_WORD_COUNT, 0), position)
    .map(({ key }) => key);
  const wordPairs = listPhrases([...contextKeys, ...listDeviationKeys(deviation)], 2);
  const expectedAyahId = passage.getAyah(position).id;
  const [best] = candidates
    .filter(({ ayahId }) => ayahId !== expectedAyahId)
    .map(({ ayahId, text }) => ({ ayahId, score: wordPairs.filter((pair) => text.includes(pair)).length }))
    .sort((first, second) => second.score - first.score || first.ayahId - second.ayahId);
  return best ? getAyahReference(best.ayahId) : null;
}
