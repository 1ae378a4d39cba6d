import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import type { MisbahaState } from '@/src/core/domain/misbaha/misbahaState';

const QUERY_KEY = ['misbaha'];

interface MisbahaUpdate {
  previous: MisbahaState;
  next: MisbahaState;
  /** Resolves to false after a failed write has been reported. */
  saved: Promise<boolean>;
}

export function useMisbahaState(): UseQueryResult<MisbahaState> {
  const { repositories } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => repositories.misbaha.getState() });
}

/**
 * Taps arrive faster than writes finish, so a change applies to the cached state at once and is then stored.
 * A failed write brings the stored state back. Call the result only after `useMisbahaState` has loaded.
 */
export function useUpdateMisbaha(): (
  getChanges: (state: MisbahaState) => Partial<MisbahaState>,
) => MisbahaUpdate {
  const { repositories } = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useWriteMutation([], (state: MisbahaState) =>
    repositories.misbaha.saveState(state),
  );

  async function saveState(state: MisbahaState): Promise<boolean> {
    try {
      await mutateAsync(state);
      return true;
    } catch {
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      return false;
    }
  }

  return (getChanges) => {
    const previous = queryClient.getQueryData<MisbahaState>(QUERY_KEY);
    if (!previous) throw new Error('The misbaha state must be loaded before it is updated');
    const next = { ...previous, ...getChanges(previous) };
    queryClient.setQueryData(QUERY_KEY, next);
    return { previous, next, saved: saveState(next) };
  };
}
