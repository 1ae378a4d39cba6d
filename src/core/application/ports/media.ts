/** The project's static hosting. */
export interface MediaHost {
  /** Returns null when the app was built with no catalogue address. */
  getCatalogueUrl(): string | null;
  fetchJson(url: string): Promise<unknown>;
}

export class HttpStatusError extends Error {
  constructor(url: string, status: number) {
    super(`${url} responded with status ${status}`);
    this.name = 'HttpStatusError';
  }
}

export interface Transfer {
  /** Starts or resumes. Rejects with `HttpStatusError` on a refusal, and may never settle after `cancel`. */
  run(): Promise<'completed' | 'paused'>;
  pause(): void;
  cancel(): void;
}

/** The downloads directory, which is flat: every `name` is a file directly inside it. */
export interface DownloadFiles {
  /** Creates the directory when it is missing. */
  listFiles(): Promise<{ name: string; sizeBytes: number }[]>;
  getUri(name: string): string;
  getFreeBytes(): number;
  inspectFile(name: string): Promise<{ sizeBytes: number; md5: string }>;
  /** Replaces an existing `newName`. */
  renameFile(name: string, newName: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(name: string): Promise<void>;
  createTransfer(url: string, name: string, onProgress: (receivedBytes: number) => void): Transfer;
}

export interface MediaPorts {
  mediaHost: MediaHost;
  downloadFiles: DownloadFiles;
}
