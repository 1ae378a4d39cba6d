import { listApproximateMatches, listOptionalPhrases, type Match } from './matches';
import type { Passage } from './Passage';
import type { Token } from './tokens';

// The limits keep the work per token independent of the length of the passage.
const MAX_BACKWARD_WORD_COUNT = 130;
const MAX_FORWARD_WORD_COUNT = 160;
const BEAM_WIDTH = 10;
const BEAM_COST_RANGE = 320;
const APPROXIMATE_BEAM_WIDTH = 2;

// A jump wins once the tokens after it would cost more unmatched. So one matching word proves a skip of one or
// two words, two prove a skip of a few, and three prove any skip.
const UNMATCHED_TOKEN_COST = 100;
const SHORT_SKIP_COSTS = [0, 70, 90];
const LONG_SKIP_COST = 150;
const MAX_SKIP_COST = 230;
/** Speech that was not understood has probably covered words, so a skip straight after it is more likely. */
const UNCLEAR_SKIP_DISCOUNT = 20;
const REPEAT_COST = 75;
/** Reciters go back after a breath. It costs less than the skip of a short ayah between two refrains. */
const UTTERANCE_START_REPEAT_COST = 50;
const CORRECTION_COST = 15;
const SPLIT_WORD_COST = 20;
const RETURN_COST = 40;
const UNFINISHED_REPEAT_COST = 100;

export interface Cursor {
  /** The next expected word. It is below `reachedCount` while the reciter repeats a phrase. */
  position: number;
  /** The number of words from the start of the passage that have a verdict. */
  reachedCount: number;
  /** True from speech that was not understood until a new word matches. The words between may have been recited. */
  isAfterUnclearSpeech: boolean;
}

interface Path extends Cursor {
  tokenEnd: number;
  cost: number;
  match?: Match;
  previous?: Path;
}

/** Grows with the distance, so that the nearest copy of a repeated ayah wins. */
function calculateSkipCost(wordCount: number): number {
  if (wordCount < SHORT_SKIP_COSTS.length) return SHORT_SKIP_COSTS[Math.max(wordCount, 0)];
  return Math.min(LONG_SKIP_COST + 5 * wordCount, MAX_SKIP_COST + (wordCount >> 2));
}

function calculateJumpCost(path: Path, { position, tokenIndex }: Match): number {
  const offset = position - path.position;
  if (offset === -1 && path.match?.quality === 'mistake') return CORRECTION_COST;
  if (offset < 0) {
    const repeatCost = tokenIndex === 0 ? UTTERANCE_START_REPEAT_COST : REPEAT_COST;
    return repeatCost + Math.min(-4 * offset, 40 - (offset >> 2));
  }

  // Each unmatched token can stand for one word, which makes a different word one mistake.
  const substitutedEnd = path.position + tokenIndex - path.tokenEnd;
  if (position <= substitutedEnd) return 0;
  const returnCost = path.position < path.reachedCount ? RETURN_COST : 0;
  const skipCost = calculateSkipCost(position - Math.max(substitutedEnd, path.reachedCount));
  const isAfterUnclearSpeech = path.isAfterUnclearSpeech || tokenIndex > path.tokenEnd;
  return returnCost + Math.max(skipCost - (isAfterUnclearSpeech ? UNCLEAR_SKIP_DISCOUNT : 0), 0);
}

function calculateCostAt(path: Path, tokenIndex: number): number {
  return path.cost + (tokenIndex - path.tokenEnd) * UNMATCHED_TOKEN_COST;
}

function extendPath(previous: Path, match: Match, cost: number): Path {
  const position = match.position + match.wordCount;
  const reachedCount = Math.max(previous.reachedCount, position);
  const isAfterUnclearSpeech = previous.isAfterUnclearSpeech && reachedCount === previous.reachedCount;
  const tokenEnd = match.tokenIndex + match.tokenCount;
  return { position, reachedCount, isAfterUnclearSpeech, tokenEnd, cost, match, previous };
}

function extendBestPath(beam: Path[], match: Match): Path {
  let bestPath = beam[0];
  let bestCost = Infinity;
  for (const path of beam) {
    const cost = calculateCostAt(path, match.tokenIndex) + calculateJumpCost(path, match);
    // A repeated phrase can begin like the next one. In a tie, its first words belong to the repetition.
    const isEarlierRepetition =
      match.position < path.reachedCount && path.reachedCount < bestPath.reachedCount;
    if (cost < bestCost || (cost === bestCost && isEarlierRepetition)) {
      bestPath = path;
      bestCost = cost;
    }
  }
  return extendPath(bestPath, match, bestCost + match.cost);
}

/** Returns the cheapest paths, best first. */
function pruneBeam(paths: Path[], tokenIndex: number): Path[] {
  paths.sort((first, second) => calculateCostAt(first, tokenIndex) - calculateCostAt(second, tokenIndex));
  const maxCost = calculateCostAt(paths[0], tokenIndex) + BEAM_COST_RANGE;
  return paths.slice(0, BEAM_WIDTH).filter((path) => calculateCostAt(path, tokenIndex) <= maxCost);
}

function listNearbyPositions(passage: Passage, beam: Path[], tokenIndex: number): Set<number> {
  const positions = new Set<number>();
  for (const { position, reachedCount, tokenEnd } of beam.slice(0, APPROXIMATE_BEAM_WIDTH)) {
    const lastPosition = position + Math.min(tokenIndex - tokenEnd, 2) + 1;
    for (let nearby = Math.max(position - 1, 0); nearby <= lastPosition; nearby += 1) positions.add(nearby);
    positions.add(reachedCount);
  }
  return new Set([...positions].filter((position) => position < passage.words.length));
}

/** Returns the matches within reach of `best` that spell a word exactly with `tokenCount` tokens. */
function listExactMatches(
  passage: Passage,
  tokens: readonly Token[],
  tokenIndex: number,
  tokenCount: number,
  best: Path,
): Match[] {
  if (tokenIndex + tokenCount > tokens.length) return [];
  const keys = tokens.slice(tokenIndex, tokenIndex + tokenCount).map(({ key }) => key);
  const cost = (tokenCount - 1) * SPLIT_WORD_COST;
  const matches: Match[] = [];
  for (const position of passage.listPositions(keys.join(''))) {
    if (position > best.reachedCount + MAX_FORWARD_WORD_COUNT) break;
    if (position >= best.position - MAX_BACKWARD_WORD_COUNT) {
      matches.push({ tokenIndex, tokenCount, position, wordCount: 1, cost, quality: 'correct' });
    }
  }
  return matches;
}

function listMatches(passage: Passage, tokens: readonly Token[], tokenIndex: number, beam: Path[]): Match[] {
  const [best] = beam;
  const matches = listExactMatches(passage, tokens, tokenIndex, 1, best);
  if (passage.words.at(best.position)?.key === tokens[tokenIndex].key) return matches;

  // Plain spelling splits some words, such as the vocative with which many ayahs begin.
  const splitMatches = listExactMatches(passage, tokens, tokenIndex, 2, best);
  const positions = listNearbyPositions(passage, beam, tokenIndex);
  return [...matches, ...splitMatches, ...listApproximateMatches(passage, tokens, tokenIndex, positions)];
}

/** A repetition normally runs on to the furthest word. One that stops short is rather a later copy of the phrase. */
function preferForwardPath(beam: Path[]): Path {
  const [best] = beam;
  if (best.position === best.reachedCount) return best;
  const forwardPath = beam.find(
    ({ position, tokenEnd, cost }) =>
      position > best.reachedCount &&
      tokenEnd === best.tokenEnd &&
      cost <= best.cost + UNFINISHED_REPEAT_COST,
  );
  return forwardPath ?? best;
}

/** Returns the cheapest chain of matches for `tokens`, by beam search from `start`. Tokens may stay unmatched. */
export function findBestMatches(
  passage: Passage,
  start: Cursor,
  tokens: readonly Token[],
  isComplete: boolean,
): Match[] {
  const pathsByTokenEnd: Path[][] = Array.from({ length: tokens.length + 1 }, () => []);
  let beam: Path[] = [{ ...start, tokenEnd: 0, cost: 0 }];

  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    for (const match of listMatches(passage, tokens, tokenIndex, beam)) {
      pathsByTokenEnd[tokenIndex + match.tokenCount].push(extendBestPath(beam, match));
    }
    const [best] = beam;
    for (const phrase of listOptionalPhrases(tokens, tokenIndex)) {
      const match: Match = {
        ...phrase,
        tokenIndex,
        position: best.position,
        wordCount: 0,
        quality: 'correct',
      };
      const path = extendPath(best, match, calculateCostAt(best, tokenIndex) + phrase.cost);
      pathsByTokenEnd[path.tokenEnd].push(path);
    }
    beam = pruneBeam([...beam, ...pathsByTokenEnd[tokenIndex + 1]], tokenIndex + 1);
  }

  const lastPath = isComplete ? preferForwardPath(beam) : beam[0];
  const matches: Match[] = [];
  for (let path: Path | undefined = lastPath; path?.match; path = path.previous) matches.push(path.match);
  return matches.reverse();
}
