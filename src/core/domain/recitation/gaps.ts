import type { Match } from './matches';
import type { Passage } from './Passage';
import type { Token } from './tokens';

/** More unmatched tokens in a row are more likely a failure of the recogniser than of the reciter. */
const MAX_JUDGED_TOKEN_COUNT = 2;
/** With more words missing beside them, unmatched tokens are more likely those words, misheard. */
const MAX_JUDGED_SKIP_COUNT = 2;
const ARABIC_LETTER = /[\u0621-\u064A]/;

/** The tokens between two trusted word matches, without optional phrases. */
export interface Gap {
  tokens: Token[];
  isUtteranceStart: boolean;
  hasUntrustedMatch: boolean;
  hasOptionalPhrase: boolean;
}

function createGap(isUtteranceStart: boolean): Gap {
  return { tokens: [], isUtteranceStart, hasUntrustedMatch: false, hasOptionalPhrase: false };
}

/** Returns the gap before each trusted word match, and then the gap that ends the utterance. */
export function listGaps(
  tokens: readonly Token[],
  matches: readonly Match[],
  trustedMatches: ReadonlySet<Match>,
): Gap[] {
  const gaps: Gap[] = [];
  let gap = createGap(true);
  let tokenEnd = 0;
  for (const match of matches) {
    if (!trustedMatches.has(match)) {
      gap.hasUntrustedMatch = true;
      continue;
    }
    gap.tokens.push(...tokens.slice(tokenEnd, match.tokenIndex));
    tokenEnd = match.tokenIndex + match.tokenCount;
    if (match.wordCount > 0) {
      gaps.push(gap);
      gap = createGap(false);
    } else {
      gap.hasOptionalPhrase = true;
    }
  }
  gap.tokens.push(...tokens.slice(tokenEnd));
  return [...gaps, gap];
}

/** Inside a surah, an optional phrase may be the recogniser's substitute for the words that were recited. */
export function hasMisplacedPhrase(passage: Passage, position: number, gap: Gap): boolean {
  return gap.hasOptionalPhrase && !passage.isOpening(position);
}

function isClearGap(passage: Passage, position: number, gap: Gap): boolean {
  return (
    !gap.hasUntrustedMatch &&
    !hasMisplacedPhrase(passage, position, gap) &&
    gap.tokens.length <= MAX_JUDGED_TOKEN_COUNT &&
    gap.tokens.every(({ key }) => ARABIC_LETTER.test(key))
  );
}

/** Returns true when `gap` is evidence about the words from `position` up to `endPosition`. */
export function canJudgeGap(passage: Passage, position: number, endPosition: number, gap: Gap): boolean {
  if (!isClearGap(passage, position, gap)) return false;
  if (gap.tokens.length === 0) return true;
  const skippedCount = endPosition - position - gap.tokens.length;
  if (gap.tokens.every(({ key }) => passage.vocabulary.has(key)))
    return skippedCount <= MAX_JUDGED_SKIP_COUNT;

  // A token that is not in the Quran can be several words misheard, or a hallucination at the utterance's start.
  return gap.isUtteranceStart ? skippedCount === 0 : skippedCount <= 0;
}

/** Returns true when `token`, the last of an utterance, may be the word at `position` cut short. */
export function isTruncatedWord(passage: Passage, position: number, { key }: Token): boolean {
  return passage.getSpellings(position).hasLetterNames || passage.isWordFragment(position, key);
}

/**
 * No later word confirms the tokens that end an utterance. They are judged only inside an ayah, and two of them
 * only as its ending.
 */
export function canJudgeEnding(passage: Passage, position: number, ending: Gap): boolean {
  const lastToken = ending.tokens.at(-1);
  const lastPosition = position + ending.tokens.length - 1;
  if (!lastToken || lastPosition >= passage.words.length) return false;
  return (
    isClearGap(passage, position, ending) &&
    passage.words[position].wordIndex > 0 &&
    (ending.tokens.length === 1 || passage.words[lastPosition].isAyahEnd) &&
    !isTruncatedWord(passage, lastPosition, lastToken)
  );
}
