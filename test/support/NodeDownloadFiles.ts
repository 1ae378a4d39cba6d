import { appendFileSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createFetchTransfer } from '@/dev/media/createFetchTransfer';
import { calculateMd5 } from '@/scripts/media/createMediaSite';
import type { DownloadFiles, Transfer } from '@/src/core/application/ports/media';

/** The download port over a real directory and real HTTP. */
export class NodeDownloadFiles implements DownloadFiles {
  freeBytes = 8_000_000_000;
  private readonly transfers: Transfer[] = [];
  private isKilled = false;

  constructor(private readonly directory: string) {}

  /** Stops every transfer as the death of the process would: nothing settles and nothing is cleaned up. */
  kill() {
    this.isKilled = true;
    this.transfers.forEach((transfer) => transfer.cancel());
  }

  listNames = () => readdirSync(this.directory);
  getPath = (name: string) => path.join(this.directory, name);
  getUri = (name: string) => pathToFileURL(this.getPath(name)).href;
  getFreeBytes = () => this.freeBytes;
  listFiles = async () =>
    this.listNames().map((name) => ({ name, sizeBytes: statSync(this.getPath(name)).size }));
  renameFile = async (name: string, newName: string) => renameSync(this.getPath(name), this.getPath(newName));
  deleteFile = async (name: string) => rmSync(this.getPath(name), { force: true });

  async inspectFile(name: string) {
    const content = readFileSync(this.getPath(name));
    return { sizeBytes: content.length, md5: calculateMd5(content) };
  }

  createTransfer(url: string, name: string, onProgress: (receivedBytes: number) => void): Transfer {
    const appendChunk = (chunk: Uint8Array) => {
      if (chunk.length > this.freeBytes) throw new Error('ENOSPC: no space left on device');
      appendFileSync(this.getPath(name), chunk);
    };
    const transfer = createFetchTransfer(url, appendChunk, onProgress);
    this.transfers.push(transfer);
    return {
      ...transfer,
      run: () => transfer.run().finally(() => (this.isKilled ? new Promise(() => {}) : undefined)),
    };
  }
}
