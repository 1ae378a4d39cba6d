import type { Recording } from '../../domain/media/catalogue';
import type { Download, DownloadFailure, DownloadRequest } from '../../domain/media/download';

/** Transfers do not outlive the process, so every unfinished download is stored as `queued`. */
export type StoredState = 'queued' | 'done' | 'failed';

export type StoredDownload = Pick<Download, 'id' | 'target' | 'failure'> & { state: StoredState };

/** The stored downloads, and the cache of catalogue documents. */
export interface DownloadRecords {
  listDownloads(): Promise<StoredDownload[]>;
  findRecording(id: string): Promise<Recording | null>;
  addDownloads(requests: DownloadRequest[]): Promise<void>;
  setDownloadState(id: string, state: StoredState, failure: DownloadFailure | null): Promise<void>;
  deleteDownloads(ids: string[]): Promise<void>;
  /** Returns undefined when nothing is cached under `key`. */
  readDocument(key: string): Promise<unknown>;
  writeDocument(key: string, document: unknown): Promise<void>;
}
