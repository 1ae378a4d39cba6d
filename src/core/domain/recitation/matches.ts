import { distance } from 'fastest-levenshtein';

import type { Passage } from './Passage';
import { createSoundKey, type Token } from './tokens';

const MAX_CORRECT_DISTANCE = 0.2;
const MAX_MISTAKE_DISTANCE = 0.5;

// Costs are integers on a scale where a token that matches nothing costs 100.
const RESPELLING_COST = 5;
const REGROUPING_COST = 10;
const MISTAKE_COST = 30;
/** Above zero, so that a phrase which is also the passage's next words counts as those words. */
const OPTIONAL_PHRASE_COST = 30;

/** What reciters say around a passage: isti'adhah, basmalah, amin, takbir and tasdiq. */
const OPTIONAL_PHRASES = [
  'اعوذ بالله من الشيطان الرجيم',
  'اعوذ بالله السميع العليم من الشيطان الرجيم',
  'بسم الله الرحمن الرحيم',
  'بسمالله الرحمن الرحيم',
  'امين',
  'الله اكبر',
  'صدق الله العظيم',
  'صدق الله العلي العظيم',
].map((phrase) => phrase.split(' '));

export const OPTIONAL_PHRASE_KEYS: ReadonlySet<string> = new Set(OPTIONAL_PHRASES.flat());

/** Consecutive tokens that stand for `wordCount` consecutive words. An optional phrase stands for none. */
export interface Match {
  tokenIndex: number;
  tokenCount: number;
  position: number;
  wordCount: number;
  cost: number;
  /** `similar` is within the threshold of a correct word, but is itself another word of the Quran. */
  quality: 'correct' | 'similar' | 'mistake';
}

/** Returns the edit distance divided by the longer length. */
export function calculateDistance(first: string, second: string): number {
  return distance(first, second) / Math.max(first.length, second.length, 1);
}

function calculateCost(wordDistance: number): number {
  const cost = RESPELLING_COST + Math.round(wordDistance * 70);
  return wordDistance > MAX_CORRECT_DISTANCE ? cost + MISTAKE_COST : cost;
}

/** The name of a disjoined letter can equal another word by chance. */
function isQuranWord(passage: Passage, position: number, key: string): boolean {
  return passage.vocabulary.has(key) && !passage.getSpellings(position).hasLetterNames;
}

function calculateWordDistance(passage: Passage, position: number, key: string, soundKey: string): number {
  const spellings = passage.getSpellings(position);
  const plainDistance = calculateDistance(key, passage.words[position].key);
  if (plainDistance <= MAX_CORRECT_DISTANCE) return plainDistance;

  // A word of the Quran was spelled as intended, so only an identical sound excuses it.
  if (isQuranWord(passage, position, key)) return soundKey === spellings.soundKey ? 0 : plainDistance;
  const soundDistance = Math.min(
    calculateDistance(soundKey, spellings.soundKey),
    calculateDistance(soundKey, spellings.alternativeKey),
  );
  return soundDistance <= MAX_CORRECT_DISTANCE ? soundDistance : plainDistance;
}

/** Returns the inexact matches of the token at `tokenIndex`: one to one, split, and merged with the next word. */
export function listApproximateMatches(
  passage: Passage,
  tokens: readonly Token[],
  tokenIndex: number,
  positions: Iterable<number>,
): Match[] {
  const { key } = tokens[tokenIndex];
  const soundKey = createSoundKey(key);
  const matches: Match[] = [];

  for (const position of positions) {
    const wordKey = passage.words[position].key;
    if (wordKey === key) continue;
    const nextKey = passage.words.at(position + 1)?.key;
    const base = { tokenIndex, position, tokenCount: 1, wordCount: 1 };

    const wordDistance = calculateWordDistance(passage, position, key, soundKey);
    if (wordDistance <= MAX_CORRECT_DISTANCE) {
      const quality = isQuranWord(passage, position, key) ? 'similar' : 'correct';
      matches.push({ ...base, quality, cost: calculateCost(wordDistance) });
    } else if (wordDistance <= MAX_MISTAKE_DISTANCE && key !== nextKey) {
      matches.push({ ...base, quality: 'mistake', cost: calculateCost(wordDistance) });
    }

    // A regrouping must fit better than its last part alone, or it would hide a short extra or skipped word.
    const tokenEnd = Math.min(tokenIndex + passage.getSpellings(position).maxTokenCount, tokens.length);
    let joinedKey = key;
    for (let index = tokenIndex + 1; index < tokenEnd; index += 1) {
      joinedKey += tokens[index].key;
      const joinedDistance = calculateWordDistance(passage, position, joinedKey, createSoundKey(joinedKey));
      if (joinedDistance <= MAX_CORRECT_DISTANCE && tokens[index].key !== wordKey) {
        const cost = calculateCost(joinedDistance) + REGROUPING_COST;
        matches.push({ ...base, tokenCount: index - tokenIndex + 1, quality: 'correct', cost });
      }
    }

    if (nextKey === undefined) continue;
    const mergedKey = createSoundKey(wordKey + nextKey);
    const mergedDistance = calculateDistance(soundKey, mergedKey);
    // Only a recogniser runs two words into a non-word, so a short one may also lack a letter.
    const isClose =
      mergedDistance <= MAX_CORRECT_DISTANCE ||
      (distance(soundKey, mergedKey) === 1 && !passage.vocabulary.has(key));
    if (isClose && mergedDistance < Math.min(wordDistance, calculateDistance(key, nextKey))) {
      const cost = calculateCost(Math.min(mergedDistance, MAX_CORRECT_DISTANCE)) + REGROUPING_COST;
      matches.push({ ...base, wordCount: 2, quality: 'correct', cost });
    }
  }
  return matches;
}

/** Returns each optional phrase that starts at `tokenIndex`, including one that the transcript cuts short. */
export function listOptionalPhrases(
  tokens: readonly Token[],
  tokenIndex: number,
): Pick<Match, 'tokenCount' | 'cost'>[] {
  const { key } = tokens[tokenIndex];
  const phrases: Pick<Match, 'tokenCount' | 'cost'>[] = [];
  for (const phrase of OPTIONAL_PHRASES) {
    if (phrase[0][0] !== key[0] || distance(phrase[0], key) > (phrase.length > 2 ? 1 : 0)) continue;
    const distances = tokens
      .slice(tokenIndex, tokenIndex + phrase.length)
      .map((token, index) => calculateDistance(token.key, phrase[index]));
    const isLongEnough = distances.length >= Math.min(phrase.length, 2);
    if (isLongEnough && Math.max(...distances) <= MAX_MISTAKE_DISTANCE) {
      const cost = distances.reduce(
        (sum, value) => sum + (value && calculateCost(value)),
        OPTIONAL_PHRASE_COST,
      );
      phrases.push({ tokenCount: distances.length, cost });
    }
  }
  return phrases;
}
