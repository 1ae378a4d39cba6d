import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/useClock';
import {
  findCurrentStep,
  getTodayCount,
  replaceCount,
  summarizeSection,
  type SectionProgress,
} from '@/src/core/domain/adhkar/counter';
import type { DhikrProgress } from '@/src/core/domain/adhkar/dhikrProgress';
import type { Dhikr, SectionKey } from '@/src/core/domain/adhkar/hisn';

const QUERY_ROOT = 'dhikrProgress';

interface DhikrCounter {
  count: number;
  isFavourite: boolean;
  incrementCount(): void;
}

/** Each caller re-renders only when its own selection changes. */
function useProgressSelection<Selection>(
  select: (progressList: DhikrProgress[]) => Selection,
): UseQueryResult<Selection> {
  const { dhikrProgress } = useServices().repositories;
  return useQuery({ queryKey: [QUERY_ROOT], queryFn: () => dhikrProgress.listProgress(), select });
}

export function useSectionProgress(section: SectionKey): UseQueryResult<SectionProgress> {
  const today = useToday();
  return useProgressSelection((progressList) => summarizeSection(progressList, section, today));
}

export function useFavouriteIds(): UseQueryResult<string[]> {
  return useProgressSelection((progressList) =>
    // Sorted, because the ids are a query key and a tap reorders `progressList`.
    progressList
      .filter((entry) => entry.favourite)
      .map((entry) => entry.dhikrId)
      .sort(),
  );
}

/** `onComplete` runs once, after the tap that reaches the target has been stored. */
export function useDhikrCounter(dhikr: Dhikr, onComplete?: () => void): DhikrCounter {
  const { dhikrProgress } = useServices().repositories;
  const queryClient = useQueryClient();
  const today = useToday();
  const { data } = useProgressSelection((progressList) => {
    const entry = progressList.find(({ dhikrId }) => dhikrId === dhikr.id);
    return { count: getTodayCount(entry, today), isFavourite: entry?.favourite ?? false };
  });

  // Each tap would cancel the previous tap's refetch, and a slow database would then show no count until the
  // tapping stops. The count that the write returns goes into the cache instead.
  const increment = useWriteMutation([], async () => {
    const count = await dhikrProgress.incrementCount(dhikr, today);
    if (count === null) return;
    queryClient.setQueryData<DhikrProgress[]>(
      [QUERY_ROOT],
      (progressList) => progressList && replaceCount(progressList, dhikr, count, today),
    );
    const isComplete = count === dhikr.target;
    if (isComplete || findCurrentStep(dhikr, count).stepCount === 0) {
      void notificationAsync(NotificationFeedbackType.Success);
    }
    if (isComplete) onComplete?.();
  });

  return {
    count: data?.count ?? 0,
    isFavourite: data?.isFavourite ?? false,
    incrementCount: () => {
      void impactAsync(ImpactFeedbackStyle.Light);
      increment.mutate();
    },
  };
}

/** `onSaved` runs after the write even when the caller has unmounted by then. */
export function useSetFavourite(): (dhikr: Dhikr, isFavourite: boolean, onSaved?: () => void) => void {
  const { dhikrProgress } = useServices().repositories;
  const today = useToday();
  const { mutate } = useWriteMutation(
    [QUERY_ROOT],
    async (change: { dhikr: Dhikr; isFavourite: boolean; onSaved?(): void }) => {
      await dhikrProgress.setFavourite(change.dhikr, change.isFavourite, today);
      change.onSaved?.();
    },
  );
  return (dhikr, isFavourite, onSaved) => mutate({ dhikr, isFavourite, onSaved });
}

export function useResetSection(section: SectionKey): (onReset: () => void) => void {
  const { dhikrProgress } = useServices().repositories;
  const { mutate } = useWriteMutation([QUERY_ROOT], () => dhikrProgress.resetSection(section));
  return (onReset) => mutate(undefined, { onSuccess: onReset });
}
