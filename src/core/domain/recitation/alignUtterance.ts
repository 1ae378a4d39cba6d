import type { Alignment } from './alignment';
import { AlignmentBuilder } from './AlignmentBuilder';
import { findBestMatches } from './findBestMatches';
import type { Match } from './matches';
import type { Passage } from './Passage';
import { selectTrustedMatches } from './selectTrustedMatches';
import { findDeviation, type Deviation } from './similarAyah';
import type { Token } from './tokens';

/** More unmatched tokens in a row are more likely a failure of the recogniser than of the reciter. */
const MAX_JUDGED_TOKEN_COUNT = 2;
const MIN_MATCHED_TOKEN_SHARE = 0.5;
const ARABIC_LETTER = /[\u0621-\u064A]/;

interface UtteranceResult {
  alignment: Alignment;

  deviation: Deviation | null;
}

/** The tokens between two trusted word matches, without optional phrases. */
interface Gap {
  tokens: Token[];
  hasUntrustedMatch: boolean;
}

/** An incomplete utterance may end in half a word, so it counts only up to its last correct word in sequence. */
function dropUnconfirmedMatches(matches: Match[], startPosition: number): Match[] {
  const isInSequence = matches.map(({ tokenIndex, position, quality }, index) => {
    const previous =
      index > 0
        ? matches[index - 1]
        : { tokenIndex: 0, tokenCount: 0, position: startPosition, wordCount: 0 };
    return (
      quality === 'correct' &&
      tokenIndex === previous.tokenIndex + previous.tokenCount &&
      position === previous.position + previous.wordCount
    );
  });
  return matches.slice(0, isInSequence.lastIndexOf(true) + 1);
}

/** Returns the gap before each trusted word match, and then the gap that ends the utterance. */
function listGaps(tokens: readonly Token[], matches: Match[], trustedMatches: ReadonlySet<Match>): Gap[] {
  const gaps: Gap[] = [];
  let gap: Gap = { tokens: [], hasUntrustedMatch: false };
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
      gap = { tokens: [], hasUntrustedMatch: false };
    }
  }
  gap.tokens.push(...tokens.slice(tokenEnd));
  return [...gaps, gap];
}

function isClearGap({ tokens, hasUntrustedMatch }: Gap): boolean {
  return (
    !hasUntrustedMatch &&
    tokens.length <= MAX_JUDGED_TOKEN_COUNT &&
    tokens.every(({ key }) => ARABIC_LETTER.test(key))
  );
}

/** No later word confirms the tokens that end an utterance, so two of them are judged only as an ayah's ending. */
function canJudgeEnding(passage: Passage, position: number, ending: Gap): boolean {
  const lastWord = passage.words.at(position + ending.tokens.length - 1);
  return isClearGap(ending) && lastWord !== undefined && (ending.tokens.length === 1 || lastWord.isAyahEnd);
}

/**
 * Aligns one utterance, starting from the alignment of the utterances before it. A revised hypothesis is aligned
 * from the same `start`, so the result depends only on the last one.
 */
export function alignUtterance(
  passage: Passage,
  start: Alignment,
  tokens: readonly Token[],
  isComplete: boolean,
): UtteranceResult {
  const bestMatches = findBestMatches(passage, start, tokens, isComplete);
  const matches = isComplete ? bestMatches : dropUnconfirmedMatches(bestMatches, start.position);
  const trustedMatches = selectTrustedMatches(matches, start.position, tokens.length);
  const wordMatches = trustedMatches.filter((match) => match.wordCount > 0);
  const gaps = listGaps(tokens, matches, new Set(trustedMatches));
  const matchedTokenCount = trustedMatches.reduce((sum, match) => sum + match.tokenCount, 0);
  const isReliable = tokens.length > 0 && matchedTokenCount >= tokens.length * MIN_MATCHED_TOKEN_SHARE;

  const builder = new AlignmentBuilder(passage, start);
  for (const [index, match] of wordMatches.entries()) {
    const gap = gaps[index];
    if (isReliable && isClearGap(gap) && !(index === 0 && start.isAfterUnclearSpeech)) {
      builder.addGap(match.position, gap.tokens);
    } else {
      builder.addUnclearGap(match.position);
    }
    builder.addMatch(match, tokens.slice(match.tokenIndex, match.tokenIndex + match.tokenCount));
  }

  const deviation = findDeviation(passage, start.reachedCount, tokens, trustedMatches);
  const ending = gaps[gaps.length - 1];
  if (wordMatches.length === 0) {
    const isUnclear = start.isAfterUnclearSpeech || !isReliable || ending.tokens.length > 0;
    return { alignment: builder.build(isUnclear), deviation };
  }
  const isEndingJudged =
    isComplete && isReliable && ending.tokens.length > 0 && canJudgeEnding(passage, builder.position, ending);
  if (isEndingJudged) builder.addGap(builder.position + ending.tokens.length, ending.tokens);
  return {
    alignment: builder.build(!isComplete || (ending.tokens.length > 0 && !isEndingJudged)),
    deviation,
  };
}
