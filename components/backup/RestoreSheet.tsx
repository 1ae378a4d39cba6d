import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { BackupActions } from '@/hooks/backup/useBackup';
import { useFormatDateTime } from '@/hooks/backup/useFormatDateTime';
import { useLastValue } from '@/hooks/useLastValue';
import { useLocale } from '@/providers/LanguageProvider';
import { countRecords } from '@/src/core/domain/backup/library';

import { RecordCountTable } from './RecordCountTable';

export function RestoreSheet({ actions }: { actions: BackupActions }): ReactNode {
  const { t } = useLocale();
  const formatDateTime = useFormatDateTime();
  const restore = useLastValue(actions.pendingRestore);
  const isRestoring = actions.runningOperation === 'restore';
  if (!restore) return null;

  return (
    <BottomSheet
      title={t('backup.restoreTitle')}
      subtitle={t('backup.createdAt', { time: formatDateTime(restore.backup.createdAt) })}
      isOpen={actions.pendingRestore !== null}
      onClose={actions.cancelRestore}
    >
      <View className="gap-2 pt-1">
        <RecordCountTable
          backupCounts={countRecords(restore.backup.library)}
          localCounts={restore.localCounts}
        />
        <Banner tone="warning" message={t('backup.restoreWarning')} />
        <Button
          label={t('backup.restoreConfirm')}
          variant="destructive"
          isBusy={isRestoring}
          onPress={actions.confirmRestore}
          className="mt-2"
        />
        <Button
          label={t('common.cancel')}
          variant="plain"
          isCompact
          isDisabled={isRestoring}
          onPress={actions.cancelRestore}
        />
      </View>
    </BottomSheet>
  );
}
