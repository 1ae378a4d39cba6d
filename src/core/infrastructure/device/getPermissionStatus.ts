import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../application/ports/core';

export function getPermissionStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
