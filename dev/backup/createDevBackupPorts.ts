import type { BackupPorts } from '@/src/core/application/ports/backup';
import { createBackupPorts } from '@/src/core/infrastructure/backup/createBackupPorts';

import { IS_BROWSER } from '../isBrowser';
import { browserFileExchange } from './browserFileExchange';
import { createLocalBackupStore } from './createLocalBackupStore';
import { createTestAccount } from './createTestAccount';

/** A phone with a client id uses Google. Everything else gets the test login and a local store. */
export function createDevBackupPorts(): BackupPorts {
  const devicePorts = createBackupPorts();
  if (!IS_BROWSER && devicePorts.backupAccount.isConfigured()) return devicePorts;

  const backupAccount = createTestAccount();
  return {
    backupAccount,
    backupStore: createLocalBackupStore(backupAccount),
    backupFiles: IS_BROWSER ? browserFileExchange : devicePorts.backupFiles,
  };
}
