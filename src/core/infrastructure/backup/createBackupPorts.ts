import type { BackupPorts } from '../../application/ports/backup';

export function createBackupPorts(): BackupPorts {
  return {};
}
