import { getFileName, type Download, type DownloadFailure } from '../../domain/media/download';
import { HttpStatusError, type DownloadFiles, type Transfer } from '../ports/media';

/** Left free for the user's library and the OS. */
export const RESERVED_BYTES = 50_000_000;

export type JobResult = 'done' | 'paused' | 'cancelled' | DownloadFailure;

interface JobOptions {
  download: Download;
  url: string;
  /** Unique to this job, because a cancelled transfer may write for a moment after its successor has started. */
  temporaryName: string;
  files: DownloadFiles;
  onProgress(receivedBytes: number): void;
}

/** One attempt at one file: transfer to a temporary name, verify, then rename. */
export class DownloadJob {
  isRunning = false;
  private isCancelled = false;
  private receivedBytes = 0;
  private transfer: Transfer | undefined;

  constructor(private readonly options: JobOptions) {}

  /** Only a paused job keeps its partial file, and only a paused job can run again. */
  async run(): Promise<JobResult> {
    this.isRunning = true;
    const result = await this.transferFile().catch((): JobResult => 'storage');
    if (this.isCancelled || result !== 'paused') await this.deletePartialFile();
    this.isRunning = false;
    return this.isCancelled ? 'cancelled' : result;
  }

  pause(): void {
    this.transfer?.pause();
  }

  cancel(): Promise<void> {
    this.isCancelled = true;
    this.transfer?.cancel();
    return this.deletePartialFile();
  }

  private async transferFile(): Promise<JobResult> {
    const { download, url, temporaryName, files, onProgress } = this.options;
    if (!this.hasSpace()) return 'storage';

    this.transfer ??= files.createTransfer(url, temporaryName, (receivedBytes) => {
      this.receivedBytes = receivedBytes;
      if (!this.isCancelled) onProgress(receivedBytes);
    });
    try {
      if ((await this.transfer.run()) === 'paused') return 'paused';
    } catch (error) {
      if (error instanceof HttpStatusError) return 'server';
      // The platforms report a full disk and a dropped connection with the same error code.
      return this.hasSpace() ? 'connection' : 'storage';
    }

    const { sizeBytes, md5 } = await files.inspectFile(temporaryName);
    if (this.isCancelled) return 'cancelled';
    if (sizeBytes !== download.target.file.sizeBytes || md5 !== download.target.file.md5) return 'corrupt';
    await files.renameFile(temporaryName, getFileName(download));
    return 'done';
  }

  private hasSpace(): boolean {
    const { download, files } = this.options;
    return files.getFreeBytes() >= download.target.file.sizeBytes - this.receivedBytes + RESERVED_BYTES;
  }

  /** The next launch deletes a partial file that cannot be deleted now. */
  private deletePartialFile(): Promise<void> {
    return this.options.files.deleteFile(this.options.temporaryName).catch(() => undefined);
  }
}
