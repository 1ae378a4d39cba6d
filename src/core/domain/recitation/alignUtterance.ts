import type { Alignment } from './alignment';
import { AlignmentBuilder } from './AlignmentBuilder';
import { findBestMatches } from './findBestMatches';
import { canJudgeEnding, canJudgeGap, hasMisplacedPhrase, isTruncatedWord, listGaps } from './gaps';
import type { Match } from './matches';
import type { Passage } from './Passage';
import { selectTrustedMatches } from './selectTrustedMatches';
import { findDeviation, type Deviation } from './similarAyah';
import type { Token } from './tokens';

const MIN_CORRECT_TOKEN_SHARE = 0.5;
// A reciter's errors are mostly other words of the Quran. Many unknown tokens are the recogniser's errors.
const MAX_UNKNOWN_TOKEN_COUNT = 2;
const MAX_UNKNOWN_TOKEN_SHARE = 0.15;

interface UtteranceResult {
  alignment: Alignment;
  deviation: Deviation | null;
  /** True when the utterance ended in speech that was not understood. */
  isEndingUnclear: boolean;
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

/** Returns true when enough of the transcript is correct to blame the reciter for the rest. */
function isReliableTranscript(
  passage: Passage,
  tokens: readonly Token[],
  matches: readonly Match[],
): boolean {
  const correctTokens = new Set(
    matches.flatMap(({ quality, tokenIndex, tokenCount }) =>
      quality === 'mistake' ? [] : tokens.slice(tokenIndex, tokenIndex + tokenCount),
    ),
  );
  const unknownTokens = tokens.filter(
    (token) => !correctTokens.has(token) && !passage.vocabulary.has(token.key),
  );
  return (
    tokens.length > 0 &&
    correctTokens.size >= tokens.length * MIN_CORRECT_TOKEN_SHARE &&
    unknownTokens.length <= Math.max(MAX_UNKNOWN_TOKEN_COUNT, tokens.length * MAX_UNKNOWN_TOKEN_SHARE)
  );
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
  const candidates = selectTrustedMatches(matches, start.position, tokens.length);
  const isReliable = isReliableTranscript(passage, tokens, candidates);
  const isTruncated = ({ tokenIndex, position }: Match): boolean =>
    tokenIndex === tokens.length - 1 && isTruncatedWord(passage, position, tokens[tokenIndex]);
  const trustedMatches = candidates.filter(
    (match) => match.quality !== 'mistake' || (isReliable && !isTruncated(match)),
  );
  const wordMatches = trustedMatches.filter((match) => match.wordCount > 0);
  const gaps = listGaps(tokens, matches, new Set(trustedMatches));

  const builder = new AlignmentBuilder(passage, start);
  for (const [index, match] of wordMatches.entries()) {
    const gap = gaps[index];
    if (isReliable && canJudgeGap(passage, builder.position, match.position, gap)) {
      builder.addGap(match.position, gap.tokens);
    } else {
      builder.addUnclearGap(match.position);
    }
    builder.addMatch(match, tokens.slice(match.tokenIndex, match.tokenIndex + match.tokenCount));
  }

  const ending = gaps[gaps.length - 1];
  const isEndingJudged =
    isComplete && isReliable && wordMatches.length > 0 && canJudgeEnding(passage, builder.position, ending);
  if (isEndingJudged) builder.addGap(builder.position + ending.tokens.length, ending.tokens);
  const isEndingUnclear = tokens.length === 0 || (ending.tokens.length > 0 && !isEndingJudged);
  if (
    !isComplete ||
    !isReliable ||
    isEndingUnclear ||
    hasMisplacedPhrase(passage, builder.position, ending)
  ) {
    builder.addUnclearGap(builder.position);
  }
  return {
    alignment: builder.build(),
    deviation: findDeviation(passage, start.reachedCount, tokens, trustedMatches),
    isEndingUnclear,
  };
}
