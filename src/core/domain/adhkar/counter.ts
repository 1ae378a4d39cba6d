import type { DhikrProgress } from './dhikrProgress';
import { getDhikrIdPrefix, type Dhikr, type SectionKey } from './hisn';
import type { CivilDate } from '../time/civilDate';

export interface StepPosition {
  stepIndex: number;
  stepCount: number;
  stepTarget: number;
}

export interface SectionProgress {
  isStarted: boolean;
  completedIds: string[];
}

/** A count of any other day is 0, so counters reset at midnight with no write. */
export function getTodayCount(progress: DhikrProgress | undefined, today: CivilDate): number {
  return progress?.day === today ? progress.count : 0;
}

/** Returns `progressList` with the stored `count` of `dhikr` on `day`. The dhikr keeps its favourite flag. */
export function replaceCount(
  progressList: readonly DhikrProgress[],
  { id, target }: Pick<Dhikr, 'id' | 'target'>,
  count: number,
  day: CivilDate,
): DhikrProgress[] {
  const favourite = progressList.some((entry) => entry.dhikrId === id && entry.favourite);
  const otherEntries = progressList.filter(({ dhikrId }) => dhikrId !== id);
  return [...otherEntries, { dhikrId: id, count, target, favourite, day }];
}

/** Returns the step that the next tap counts, or the last counted step of a completed dhikr. */
export function findCurrentStep({ steps, target }: Dhikr, count: number): StepPosition {
  const boundedCount = Math.min(count, target);
  let precedingCount = 0;
  for (const [stepIndex, { target: stepTarget }] of steps.entries()) {
    const endCount = precedingCount + stepTarget;
    if (boundedCount < endCount || endCount === target) {
      return { stepIndex, stepCount: boundedCount - precedingCount, stepTarget };
    }
    precedingCount = endCount;
  }
  throw new RangeError(`target must equal the sum of the step targets, received ${target}`);
}

export function summarizeSection(
  progressList: readonly DhikrProgress[],
  section: SectionKey,
  today: CivilDate,
): SectionProgress {
  const prefix = getDhikrIdPrefix(section);
  const startedEntries = progressList.filter(
    (entry) => entry.dhikrId.startsWith(prefix) && getTodayCount(entry, today) > 0,
  );
  return {
    isStarted: startedEntries.length > 0,
    completedIds: startedEntries.filter(({ count, target }) => count >= target).map(({ dhikrId }) => dhikrId),
  };
}

/** Returns the first incomplete dhikr after `index`, else the first one before it, else -1. */
export function findNextDhikrIndex(
  adhkar: readonly Dhikr[],
  completedIds: readonly string[],
  index: number,
): number {
  const pendingIndexes = [...adhkar.keys()].filter(
    (candidate) => candidate !== index && !completedIds.includes(adhkar[candidate].id),
  );
  return pendingIndexes.find((candidate) => candidate > index) ?? pendingIndexes[0] ?? -1;
}
