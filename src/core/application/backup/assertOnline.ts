import { BackupError } from '../../domain/backup/BackupError';
import type { NetworkMonitor } from '../ports/core';

export async function assertOnline(network: NetworkMonitor): Promise<void> {
  if ((await network.getConnectionType()) === 'offline') {
    throw new BackupError('offline', 'connectionType is offline');
  }
}
