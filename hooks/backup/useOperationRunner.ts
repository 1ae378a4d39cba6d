import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { BackupError, type BackupFailureReason } from '@/src/core/domain/backup/BackupError';

import { ACCOUNT_QUERY_KEY } from './useAccountStatus';

const MUTATION_KEY = ['backup'];

export interface Operation {
  name: 'signIn' | 'signOut' | 'backUp' | 'download' | 'export' | 'import' | 'restore';
  /** The part of the screen that shows a failure. */
  source: 'drive' | 'file';
  run(): Promise<void>;
}

export interface OperationFailure {
  reason: BackupFailureReason | 'unexpected';
  source: Operation['source'];
  retry(): void;
}

export interface OperationRunner {
  runningOperation: Operation['name'] | undefined;
  failure: OperationFailure | null;
  startOperation(operation: Operation): void;
}

/** Runs one operation at a time, also across visits to the screen, and keeps the last failure for a retry. */
export function useOperationRunner(): OperationRunner {
  const queryClient = useQueryClient();
  const { mutate, error, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (operation: Operation) => operation.run(),
    // Any request can find that the sign-in has expired.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
  const [runningOperation] = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => (mutation.state.variables as Operation).name,
  });

  function startOperation(operation: Operation): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(operation);
  }

  const failure: OperationFailure | null = error && {
    reason: error instanceof BackupError ? error.reason : 'unexpected',
    source: variables.source,
    retry: () => startOperation(variables),
  };
  return { runningOperation, failure, startOperation };
}
