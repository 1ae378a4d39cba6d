import type { Instant } from '../../domain/time/civilDate';

/** A failure that the user can act on rejects with a `BackupError`, here and in the other backup ports. */
export interface BackupAccount {
  /** Returns false in a build that has no OAuth client id. */
  isConfigured(): boolean;
  /** Reads only the device's storage. */
  isSignedIn(): Promise<boolean>;
  /** Also resolves when the user cancels. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
}

export interface StoredBackup {
  content: Uint8Array;
  modifiedTime: Instant;
}

/** Holds one backup. Times come from the store's clock, so they also identify a revision. */
export interface BackupStore {
  /** Replaces the backup, and returns its new modified time. */
  uploadBackup(content: Uint8Array<ArrayBuffer>): Promise<Instant>;
  downloadBackup(): Promise<StoredBackup | null>;
  getLastModifiedTime(): Promise<Instant | null>;
}

export interface PickedFile {
  byteCount: number;
  readContent(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** The system does not report whether the user saved the file. */
  shareFile(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface BackupPorts {
  backupAccount: BackupAccount;
  backupStore: BackupStore;
  backupFiles: FileExchange;
}
