import type { BackupPorts } from '@/src/core/application/ports/backup';
import { createBackupPorts } from '@/src/core/infrastructure/backup/createBackupPorts';

export function createDevBackupPorts(): BackupPorts {
  return createBackupPorts();
}
