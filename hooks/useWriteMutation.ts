import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';

/**
 * Runs a write, then refreshes every query whose key starts with one of `queryRoots`. A failure is reported
 * to the user, so callers put their success feedback in `onSuccess`.
 */
export function useWriteMutation<Input = void, Result = void>(
  queryRoots: readonly string[],
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { t } = useLocale();
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: () =>
      Promise.all(queryRoots.map((root) => queryClient.invalidateQueries({ queryKey: [root] }))),
    onError: () => showToast({ message: t('common.saveFailed') }),
  });
}
