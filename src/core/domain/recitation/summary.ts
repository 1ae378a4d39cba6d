import type { Alignment, WordMark } from './alignment';
import type { RecitationCounts } from './recitationSession';

export interface Stumble {
  /** Unique within one recitation. */
  id: string;
  kind: Exclude<WordMark['kind'], 'unclear'> | 'extra';
  position: number;
  /** Above one only for a run of skipped words. An extra word covers none. */
  wordCount: number;
  heardText?: string;
}

export interface RecitationSummary {
  reachedCount: number;
  unclearCount: number;
  stumbles: Stumble[];
}

export function summarizeAlignment({ marks, extraWords, reachedCount }: Alignment): RecitationSummary {
  const stumbles: Stumble[] = [];
  let unclearCount = 0;
  for (const [position, { kind, heardText }] of [...marks].sort(([first], [second]) => first - second)) {
    const previous = stumbles.at(-1);
    if (kind === 'unclear') {
      unclearCount += 1;
    } else if (
      kind === 'skipped' &&
      previous?.kind === kind &&
      previous.position + previous.wordCount === position
    ) {
      previous.wordCount += 1;
    } else {
      stumbles.push({ id: `word ${position}`, kind, position, wordCount: 1, heardText });
    }
  }
  extraWords.forEach((extraWord, index) =>
    stumbles.push({ ...extraWord, id: `extra ${index}`, kind: 'extra', wordCount: 0 }),
  );
  stumbles.sort((first, second) => first.position - second.position || first.wordCount - second.wordCount);
  return { reachedCount, unclearCount, stumbles };
}

/** A word that needed a hint counts as skipped. A word that was not understood counts as nothing. */
export function countResults({ reachedCount, unclearCount, stumbles }: RecitationSummary): RecitationCounts {
  const countWords = (...kinds: Stumble['kind'][]): number =>
    stumbles.reduce((sum, { kind, wordCount }) => sum + (kinds.includes(kind) ? wordCount : 0), 0);
  const mistakes = countWords('mistake');
  const skipped = countWords('skipped', 'hinted');
  const extra = stumbles.filter(({ kind }) => kind === 'extra').length;
  return { correct: reachedCount - unclearCount - mistakes - skipped, mistakes, skipped, extra };
}

/** The words of a dismissed stumble count as correct. */
export function dismissStumbles(
  summary: RecitationSummary,
  isDismissed: (stumble: Stumble) => boolean,
): RecitationSummary {
  return { ...summary, stumbles: summary.stumbles.filter((stumble) => !isDismissed(stumble)) };
}
