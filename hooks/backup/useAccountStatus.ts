import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';

export const ACCOUNT_QUERY_KEY = ['backupAccount'];

type AccountStatus = 'unconfigured' | 'signedOut' | 'signedIn';

export function useAccountStatus(): UseQueryResult<AccountStatus> {
  const { backupAccount } = useServices();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async (): Promise<AccountStatus> => {
      if (!backupAccount.isConfigured()) return 'unconfigured';
      return (await backupAccount.isSignedIn()) ? 'signedIn' : 'signedOut';
    },
  });
}
