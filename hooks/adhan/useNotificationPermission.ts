import { useAdhan } from '@/providers/AdhanProvider';
import { useStore } from '@/providers/useStore';
import type { PermissionStatus } from '@/src/core/application/ports/core';

interface NotificationPermission {
  /** Undefined until the first reading. It refreshes each time the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt where it still can, then reschedules. */
  requestPermission(): Promise<PermissionStatus>;
}

export function useNotificationPermission(): NotificationPermission {
  const { alarmSync } = useAdhan();
  const status = useStore(alarmSync.status, ({ permissionStatus }) => permissionStatus);
  return { status, requestPermission: alarmSync.requestPermission };
}
