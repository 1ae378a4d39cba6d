import type {
  BackupAccount,
  BackupStore,
  FileExchange,
  StoredBackup,
} from '@/src/core/application/ports/backup';
import { BackupError, type BackupFailureReason } from '@/src/core/domain/backup/BackupError';

class FakeBackupAccount implements BackupAccount {
  hasClientId = true;
  hasTokens = false;
  isSignInCancelled = false;

  isConfigured = () => this.hasClientId;
  isSignedIn = async () => this.hasTokens;

  async signIn() {
    this.hasTokens = !this.isSignInCancelled;
  }

  async signOut() {
    this.hasTokens = false;
  }
}

/** Give one store to two devices to model one Google account. */
class FakeBackupStore implements BackupStore {
  stored: StoredBackup | null = null;
  failureReason: BackupFailureReason | null = null;
  callCount = 0;
  uploadCount = 0;

  async uploadBackup(content: Uint8Array) {
    this.recordCall();
    this.uploadCount += 1;
    this.stored = { content, modifiedTime: Date.parse('2027-01-10T12:00:00Z') + this.uploadCount };
    return this.stored.modifiedTime;
  }

  async downloadBackup() {
    this.recordCall();
    return this.stored;
  }

  async getLastModifiedTime() {
    this.recordCall();
    return this.stored?.modifiedTime ?? null;
  }

  private recordCall() {
    this.callCount += 1;
    if (this.failureReason) throw new BackupError(this.failureReason, 'injected failure');
  }
}

/** The picker returns the file that was shared last, or a cancellation when there is none. */
class FakeFileExchange implements FileExchange {
  file: { name: string; content: Uint8Array } | null = null;

  async shareFile(name: string, content: Uint8Array) {
    this.file = { name, content };
  }

  async pickFile() {
    const { file } = this;
    return file && { byteCount: file.content.byteLength, readContent: async () => file.content };
  }
}

export function createFakeBackupPorts() {
  return {
    backupAccount: new FakeBackupAccount(),
    backupStore: new FakeBackupStore(),
    backupFiles: new FakeFileExchange(),
  };
}
