import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getTranslate } from '@/locales/getTranslate';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { assertOnline } from '@/src/core/application/backup/assertOnline';
import {
  loadFromFile,
  loadFromStore,
  restoreBackup,
  type PendingRestore,
} from '@/src/core/application/backup/restoreBackup';
import { backUpToStore, exportToFile } from '@/src/core/application/backup/saveBackup';
import type { Instant } from '@/src/core/domain/time/civilDate';

import { useFormatDateTime } from './useFormatDateTime';
import { useOperationRunner, type Operation, type OperationRunner } from './useOperationRunner';

export interface BackupActions extends Omit<OperationRunner, 'startOperation'> {
  pendingRestore: PendingRestore | null;
  signIn(): void;
  signOut(): void;
  backUpToDrive(): void;
  downloadFromDrive(): void;
  exportFile(): void;
  importFile(): void;
  confirmRestore(): void;
  cancelRestore(): void;
}

export function useBackup(): BackupActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const { t } = useLocale();
  const { showToast, requestConfirmation } = useFeedback();
  const formatDateTime = useFormatDateTime();
  const { runningOperation, failure, startOperation } = useOperationRunner();
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);

  async function signIn(): Promise<void> {
    await assertOnline(services.network);
    // The user may choose an account that has another backup, or none.
    await services.preferences.update({ lastBackupAt: null });
    await services.backupAccount.signIn();
  }

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.signOutTitle'),
      message: t('backup.signOutMessage'),
      confirmLabel: t('backup.signOut'),
    });
    if (isConfirmed) await services.backupAccount.signOut();
  }

  function confirmOverwrite(modifiedTime: Instant): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.overwriteTitle'),
      message: t('backup.overwriteMessage', { time: formatDateTime(modifiedTime) }),
      confirmLabel: t('backup.overwriteConfirm'),
      isDestructive: true,
    });
  }

  async function backUpToDrive(): Promise<void> {
    if (await backUpToStore(services, confirmOverwrite)) showToast({ message: t('backup.backedUp') });
  }

  async function applyRestore(restore: PendingRestore): Promise<void> {
    await restoreBackup(services, restore).finally(() => setPendingRestore(null));
    // A screen that opens later would otherwise start from its cached copy of the replaced library.
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.invalidateQueries();
    showToast({ message: getTranslate(services.preferences.getState().language)('backup.restored') });
  }

  function createAction(
    name: Operation['name'],
    source: Operation['source'],
    run: Operation['run'],
  ): () => void {
    return () => startOperation({ name, source, run });
  }

  return {
    runningOperation,
    failure,
    pendingRestore,
    signIn: createAction('signIn', 'drive', signIn),
    signOut: createAction('signOut', 'drive', signOut),
    backUpToDrive: createAction('backUp', 'drive', backUpToDrive),
    downloadFromDrive: createAction('download', 'drive', () =>
      loadFromStore(services).then(setPendingRestore),
    ),
    exportFile: createAction('export', 'file', () => exportToFile(services)),
    importFile: createAction('import', 'file', () => loadFromFile(services).then(setPendingRestore)),
    confirmRestore() {
      if (!pendingRestore) return;
      const source = pendingRestore.storeModifiedTime === null ? 'file' : 'drive';
      startOperation({ name: 'restore', source, run: () => applyRestore(pendingRestore) });
    },
    cancelRestore() {
      if (runningOperation !== 'restore') setPendingRestore(null);
    },
  };
}
