import { DownloadJob, RESERVED_BYTES, type JobResult } from './DownloadJob';
import type { DownloadRecords } from './DownloadRecords';
import { reconcileDownloads } from './reconcileDownloads';
import type { MediaFile } from '../../domain/media/catalogue';
import {
  getDownloadId,
  getFileName,
  isPending,
  sumSizes,
  type Download,
  type DownloadFailure,
  type DownloadRequest,
} from '../../domain/media/download';
import type { ConnectionType, NetworkMonitor } from '../ports/core';
import type { DownloadFiles } from '../ports/media';
import { Store } from '../Store';

export const MAX_ACTIVE_COUNT = 3;
const MAX_ATTEMPT_COUNT = 3;

interface DownloadManagerOptions {
  records: DownloadRecords;
  files: DownloadFiles;
  network: NetworkMonitor;
  getFileUrl(file: MediaFile): string;
  createId(): string;
  retryDelayMs?: number;
}

/** The one queue for recordings and the recitation model. */
export class DownloadManager {
  /** By id, in queue order. */
  readonly downloads = new Store<ReadonlyMap<string, Download>>(new Map());
  /** Separate from `downloads`, so that progress re-renders only what draws it. */
  readonly receivedBytes = new Store<Readonly<Record<string, number>>>({});
  readonly connectionType = new Store<ConnectionType | undefined>(undefined);

  private readonly jobs = new Map<string, DownloadJob>();
  private readonly attemptCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private loading: Promise<void> | undefined;

  constructor(private readonly options: DownloadManagerOptions) {}

  /** Follows the network until the returned function is called. */
  connect(): () => void {
    const unsubscribe = this.options.network.subscribe((type) => this.handleConnectionType(type));
    return () => {
      unsubscribe();
      this.retryTimers.forEach((timer) => clearTimeout(timer));
    };
  }

  /** Reconciles the stored downloads once. A call after a failure tries again. */
  load(): Promise<void> {
    this.loading ??= this.readStoredState().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  getDownload(id: string): Download | undefined {
    return this.downloads.getState().get(id);
  }

  getUri(download: Download): string {
    return this.options.files.getUri(getFileName(download));
  }

  /** Returns how many more bytes must be free before `requests` fit beside the rest of the queue. */
  calculateMissingBytes(requests: DownloadRequest[]): number {
    const requestedIds = new Set(requests.map(({ target }) => getDownloadId(target)));
    const others = this.listDownloads().filter((entry) => isPending(entry) && !requestedIds.has(entry.id));
    const requiredBytes = sumSizes(requests) + sumSizes(others) + RESERVED_BYTES;
    return Math.max(0, requiredBytes - this.options.files.getFreeBytes());
  }

  /** Starts, resumes or retries each request. Those that are running or done stay as they are. */
  async enqueue(requests: DownloadRequest[], { allowsCellular }: { allowsCellular: boolean }): Promise<void> {
    await this.load();
    const isStartable = ({ target }: DownloadRequest): boolean => {
      const state = this.getDownload(getDownloadId(target))?.state;
      return state !== 'done' && state !== 'downloading';
    };
    await this.options.records.addDownloads(requests.filter(isStartable));

    const downloads = new Map(this.downloads.getState());
    for (const { target } of requests.filter(isStartable)) {
      const id = getDownloadId(target);
      // A partial file is worthless once the catalogue has replaced its source.
      if (downloads.get(id)?.target.file.md5 !== target.file.md5) void this.discardJob(id);
      this.attemptCounts.delete(id);
      downloads.set(id, { id, target, state: 'queued', failure: null, allowsCellular });
    }
    this.downloads.setState(downloads);
    this.startQueuedJobs();
  }

  pauseDownloads(ids: string[]): void {
    const pendingIds = this.listDownloads()
      .filter((download) => isPending(download) && ids.includes(download.id))
      .map(({ id }) => id);
    this.updateDownloads(pendingIds, { state: 'paused' });
    pendingIds.forEach((id) => this.jobs.get(id)?.pause());
    this.startQueuedJobs();
  }

  /** Cancels unfinished downloads and deletes finished ones. */
  async deleteDownloads(ids: string[]): Promise<void> {
    const deleted = this.listDownloads().filter(({ id }) => ids.includes(id));
    this.pauseDownloads(ids);
    // Files go first: on a full disk SQLite cannot write until they have freed some space.
    try {
      await Promise.all(ids.map((id) => this.discardJob(id)));
      await Promise.all(deleted.map((download) => this.options.files.deleteFile(getFileName(download))));
    } finally {
      this.downloads.setState(new Map([...this.downloads.getState()].filter(([id]) => !ids.includes(id))));
    }
    await this.options.records.deleteDownloads(ids);
  }

  private async readStoredState(): Promise<void> {
    const { records, files, network } = this.options;
    const downloads = await reconcileDownloads(records, files);
    this.connectionType.setState(await network.getConnectionType());
    this.downloads.setState(new Map(downloads.map((download) => [download.id, download])));
  }

  private listDownloads(): Download[] {
    return [...this.downloads.getState().values()];
  }

  private updateDownloads(ids: string[], changes: Partial<Download>): void {
    if (ids.length === 0) return;
    const downloads = new Map(this.downloads.getState());
    for (const id of ids) {
      const download = downloads.get(id);
      if (download) downloads.set(id, { ...download, ...changes });
    }
    this.downloads.setState(downloads);
  }

  private canTransfer({ allowsCellular }: Download): boolean {
    const connectionType = this.connectionType.getState();
    return connectionType === 'wifi' || (connectionType === 'cellular' && allowsCellular);
  }

  private handleConnectionType(connectionType: ConnectionType): void {
    if (connectionType === this.connectionType.getState()) return;
    this.connectionType.setState(connectionType);
    this.attemptCounts.clear();

    const requeuedIds = this.listDownloads()
      .filter(
        (download) =>
          (download.state === 'downloading' && !this.canTransfer(download)) ||
          download.failure === 'connection',
      )
      .map(({ id }) => id);
    requeuedIds.forEach((id) => void this.discardJob(id));
    this.updateDownloads(requeuedIds, { state: 'queued', failure: null });
    this.startQueuedJobs();
  }

  private startQueuedJobs(): void {
    const downloads = this.listDownloads();
    const activeCount = downloads.filter(({ state }) => state === 'downloading').length;
    const startable = downloads
      .filter((download) => download.state === 'queued' && this.canTransfer(download))
      .filter(({ id }) => !this.retryTimers.has(id) && !this.jobs.get(id)?.isRunning)
      // Recite waits for the model, so it overtakes a queue of recordings.
      .sort((first, second) => Number(second.target.kind === 'model') - Number(first.target.kind === 'model'))
      .slice(0, MAX_ACTIVE_COUNT - activeCount);
    this.updateDownloads(
      startable.map(({ id }) => id),
      { state: 'downloading' },
    );
    startable.forEach((download) => void this.runJob(download));
  }

  private async runJob(download: Download): Promise<void> {
    const job = this.jobs.get(download.id) ?? this.createJob(download);
    this.jobs.set(download.id, job);
    const result = await job.run();
    if (result === 'cancelled') return;
    if (result !== 'paused') await this.finishJob(download, result);
    this.startQueuedJobs();
  }

  private createJob(download: Download): DownloadJob {
    const { files, getFileUrl, createId } = this.options;
    return new DownloadJob({
      download,
      files,
      url: getFileUrl(download.target.file),
      temporaryName: `${createId()}.part`,
      onProgress: (byteCount) =>
        this.receivedBytes.setState({ ...this.receivedBytes.getState(), [download.id]: byteCount }),
    });
  }

  private async finishJob(
    download: Download,
    result: Exclude<JobResult, 'paused' | 'cancelled'>,
  ): Promise<void> {
    const { id } = download;
    if (result === 'done') {
      await this.completeDownload(download).catch(() => this.failDownload(download, 'storage'));
    } else if (result === 'connection' && this.countAttempt(id) < MAX_ATTEMPT_COUNT) {
      this.scheduleRetry(id);
    } else {
      await this.failDownload(download, result);
    }
    this.forgetJob(id);
  }

  private async completeDownload({ id, target }: Download): Promise<void> {
    await this.options.records.setDownloadState(id, 'done', null);
    this.updateDownloads([id], { state: 'done' });
    if (target.kind !== 'model') return;
    const replaced = this.listDownloads().filter((entry) => entry.target.kind === 'model' && entry.id !== id);
    // A failure to delete the old model must not fail the new one.
    await this.deleteDownloads(replaced.map((entry) => entry.id)).catch(() => undefined);
  }

  private async failDownload(download: Download, failure: DownloadFailure): Promise<void> {
    const { records, files } = this.options;
    // If the record cannot be written, the next launch shows the download as paused.
    await Promise.allSettled([
      files.deleteFile(getFileName(download)),
      records.setDownloadState(download.id, 'failed', failure),
    ]);
    this.updateDownloads([download.id], { state: 'failed', failure });
  }

  private countAttempt(id: string): number {
    const attemptCount = (this.attemptCounts.get(id) ?? 0) + 1;
    this.attemptCounts.set(id, attemptCount);
    return attemptCount;
  }

  private scheduleRetry(id: string): void {
    if (this.getDownload(id)?.state !== 'downloading') return;
    const timer = setTimeout(() => {
      this.retryTimers.delete(id);
      this.startQueuedJobs();
    }, this.options.retryDelayMs ?? 3000);
    this.retryTimers.set(id, timer);
    this.updateDownloads([id], { state: 'queued' });
  }

  /** Does not wait for the transfer, whose promise may never settle on Android. */
  private async discardJob(id: string): Promise<void> {
    const job = this.jobs.get(id);
    this.forgetJob(id);
    await job?.cancel();
  }

  private forgetJob(id: string): void {
    if (!this.jobs.delete(id)) return;
    const entries = Object.entries(this.receivedBytes.getState());
    this.receivedBytes.setState(Object.fromEntries(entries.filter(([entryId]) => entryId !== id)));
  }
}
