/** Each reason has its own message on the Backup screen. */
export type BackupFailureReason =
  | 'offline'
  | 'timeout'
  | 'interrupted'
  | 'signInFailed'
  | 'signedOut'
  | 'refused'
  | 'driveFull'
  | 'driveUnavailable'
  | 'noBackup'
  | 'notBackup'
  | 'truncated'
  | 'corrupt'
  | 'newerVersion'
  | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}
