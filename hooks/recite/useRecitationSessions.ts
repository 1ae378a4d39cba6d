import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { RecitationSession } from '@/src/core/domain/recitation/recitationSession';

import { useWriteMutation } from '../useWriteMutation';

const QUERY_ROOT = 'recitationSessions';
const RECENT_SESSION_COUNT = 10;

export function useRecentSessions(): UseQueryResult<RecitationSession[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [QUERY_ROOT],
    queryFn: () => repositories.recitationSessions.listRecentSessions(RECENT_SESSION_COUNT),
  });
}

export function useSaveSession(): UseMutationResult<void, Error, RecitationSession> {
  const { repositories } = useServices();
  return useWriteMutation([QUERY_ROOT], (session: RecitationSession) =>
    repositories.recitationSessions.saveSession(session),
  );
}
