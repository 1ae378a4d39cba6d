import type { Match } from './matches';

const MAX_WEAK_JUMP_WORD_COUNT = 2;

/** Matches that follow each other with no token and no word between them. */
interface Run {
  matches: Match[];
  unmatchedTokenCount: number;
  jumpWordCount: number;
}

function groupRuns(matches: readonly Match[], startPosition: number): Run[] {
  const runs: Run[] = [];
  let tokenEnd = 0;
  let position = startPosition;
  for (const match of matches) {
    const unmatchedTokenCount = match.tokenIndex - tokenEnd;
    const jumpWordCount = Math.abs(match.position - position);
    if (runs.length === 0 || unmatchedTokenCount > 0 || jumpWordCount > 0) {
      runs.push({ matches: [], unmatchedTokenCount, jumpWordCount });
    }
    runs[runs.length - 1].matches.push(match);
    tokenEnd = match.tokenIndex + match.tokenCount;
    position = match.position + match.wordCount;
  }
  return runs;
}

function isTrustedRun(
  { matches, unmatchedTokenCount, jumpWordCount }: Run,
  nextUnmatchedCount: number,
): boolean {
  const strength = matches.reduce(
    (sum, match) => sum + (match.quality === 'mistake' ? 0.5 : Math.max(match.wordCount, match.tokenCount)),
    0,
  );
  if (strength >= 2) return true;

  const isAtCursor = unmatchedTokenCount === 0 && jumpWordCount === 0;
  if (isAtCursor && (matches[0].quality !== 'mistake' || nextUnmatchedCount === 0)) return true;
  return (
    strength >= 1 &&
    jumpWordCount <= MAX_WEAK_JUMP_WORD_COUNT &&
    unmatchedTokenCount + nextUnmatchedCount <= 1
  );
}

/** Drops matches that could be chance: unrelated speech also contains short, common words of the Quran. */
export function selectTrustedMatches(
  matches: readonly Match[],
  startPosition: number,
  tokenCount: number,
): Match[] {
  const runs = groupRuns(matches, startPosition);
  return runs.flatMap((run, index) => {
    const last = run.matches[run.matches.length - 1];
    const nextTokenIndex = runs.at(index + 1)?.matches[0].tokenIndex ?? tokenCount;
    return isTrustedRun(run, nextTokenIndex - last.tokenIndex - last.tokenCount) ? run.matches : [];
  });
}
