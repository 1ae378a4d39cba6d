import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { OperationFailure } from '@/hooks/backup/useOperationRunner';
import { useLocale } from '@/providers/LanguageProvider';
import { MAX_BACKUP_BYTES } from '@/src/core/domain/backup/backupFormat';

/** The other reasons need another file, account or app version. */
const RETRYABLE_REASONS: OperationFailure['reason'][] = [
  'offline',
  'timeout',
  'interrupted',
  'refused',
  'driveFull',
  'driveUnavailable',
  'unexpected',
];

export function FailureBanner({ failure: { reason, retry } }: { failure: OperationFailure }): ReactNode {
  const { t, formatter } = useLocale();
  const message = t(`backup.failures.${reason}`, { size: formatter.formatBytes(MAX_BACKUP_BYTES) });

  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Banner
      tone="error"
      icon={reason === 'offline' ? 'wifi-off' : undefined}
      message={message}
      action={RETRYABLE_REASONS.includes(reason) ? { label: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
