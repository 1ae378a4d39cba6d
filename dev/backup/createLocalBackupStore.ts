import type { BackupAccount, BackupStore, StoredBackup } from '@/src/core/application/ports/backup';
import { BackupError } from '@/src/core/domain/backup/BackupError';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevControl } from '../controls/registry';

const BACKUP_KEY = 'dev.backup.file';

/** Stands in for Drive with the device's own storage. The `drive` control produces each of its failures. */
export function createLocalBackupStore(account: BackupAccount): BackupStore {
  const control = createDevControl('drive', [
    'normal',
    'slow',
    'timeout',
    'interrupted',
    'signedOut',
    'refused',
    'driveFull',
    'driveUnavailable',
  ]);

  async function applyFault(): Promise<void> {
    while (control.getState() === 'slow') await new Promise((resolve) => setTimeout(resolve, 100));
    const fault = control.getState();
    if (fault === 'signedOut') await account.signOut();
    if (fault !== 'normal' && fault !== 'slow') throw new BackupError(fault, `dev control drive is ${fault}`);
  }

  async function downloadBackup(): Promise<StoredBackup | null> {
    await applyFault();
    const record = await AsyncStorage.getItem(BACKUP_KEY);
    if (record === null) return null;
    const { text, modifiedTime } = JSON.parse(record);
    return { content: new TextEncoder().encode(text), modifiedTime };
  }

  return {
    downloadBackup,
    getLastModifiedTime: async () => (await downloadBackup())?.modifiedTime ?? null,
    async uploadBackup(content) {
      await applyFault();
      const modifiedTime = Date.now();
      await AsyncStorage.setItem(
        BACKUP_KEY,
        JSON.stringify({ text: new TextDecoder().decode(content), modifiedTime }),
      );
      return modifiedTime;
    },
  };
}
