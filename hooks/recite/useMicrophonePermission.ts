import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { subscribeToForeground } from '@/providers/subscribeToForeground';
import type { PermissionStatus } from '@/src/core/application/ports/core';

interface MicrophonePermission {
  query: UseQueryResult<PermissionStatus>;
  requestPermission(): void;
}

/** Reads the permission again on each return to the app, since it can change in the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { microphone } = useServices();
  const query = useQuery({
    queryKey: ['microphonePermission'],
    gcTime: 0,
    queryFn: () => microphone.getPermission(),
  });
  const { refetch } = query;
  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);

  const refreshPermission = (): void => void refetch();
  return {
    query,
    requestPermission: () => void microphone.requestPermission().then(refreshPermission, refreshPermission),
  };
}
