import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import type { ReadingPosition } from '@/src/core/domain/mushaf/readingPosition';

const QUERY_ROOT = 'readingPosition';

/** Looking at the page before or after a result is still a glance. */
const MAX_GLANCE_DISTANCE = 1;

export function useReadingPosition(): UseQueryResult<ReadingPosition | null> {
  const { repositories } = useServices();
  return useQuery({ queryKey: [QUERY_ROOT], queryFn: () => repositories.readingPosition.getPosition() });
}

/** Saves `page` whenever it changes. A visit that began at `glancePage` saves nothing until the user reads on. */
export function useSavedReadingPosition(page: number, glancePage: number | null): void {
  const { repositories, clock } = useServices();
  const { mutate: savePage } = useWriteMutation([QUERY_ROOT], (savedPage: number) =>
    repositories.readingPosition.savePosition({ page: savedPage, updatedAt: clock.getTime() }),
  );
  const isReading = useRef(false);

  useEffect(() => {
    isReading.current ||= glancePage === null || Math.abs(page - glancePage) > MAX_GLANCE_DISTANCE;
    if (isReading.current) savePage(page);
  }, [page, glancePage, savePage]);
}
