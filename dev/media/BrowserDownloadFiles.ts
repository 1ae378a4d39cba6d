import type { DownloadFiles, Transfer } from '@/src/core/application/ports/media';

import { createFetchTransfer } from './createFetchTransfer';

const CACHE_NAME = 'downloads';
const FREE_BYTES = 24_000_000_000;

/** Keeps finished files in the browser's Cache Storage, and partial ones in memory. */
export class BrowserDownloadFiles implements DownloadFiles {
  private readonly partialFiles = new Map<string, { chunks: BlobPart[]; md5: string }>();
  private readonly uris = new Map<string, string>();

  async listFiles(): Promise<{ name: string; sizeBytes: number }[]> {
    const cache = await caches.open(CACHE_NAME);
    const entries = (await cache.keys()).map(async (request) => {
      const name = new URL(request.url).pathname.slice(1);
      const blob = await (await cache.match(request))!.blob();
      this.uris.set(name, URL.createObjectURL(blob));
      return { name, sizeBytes: blob.size };
    });
    return Promise.all(entries);
  }

  getUri(name: string): string {
    return this.uris.get(name) ?? '';
  }

  getFreeBytes(): number {
    return FREE_BYTES;
  }

  async inspectFile(name: string): Promise<{ sizeBytes: number; md5: string }> {
    const { chunks, md5 } = this.partialFiles.get(name)!;
    return { sizeBytes: new Blob(chunks).size, md5 };
  }

  async renameFile(name: string, newName: string): Promise<void> {
    const blob = new Blob(this.partialFiles.get(name)!.chunks);
    await (await caches.open(CACHE_NAME)).put(`/${newName}`, new Response(blob));
    this.uris.set(newName, URL.createObjectURL(blob));
    this.partialFiles.delete(name);
  }

  async deleteFile(name: string): Promise<void> {
    this.partialFiles.delete(name);
    this.uris.delete(name);
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  }

  createTransfer(url: string, name: string, onProgress: (receivedBytes: number) => void): Transfer {
    const file = { chunks: [] as BlobPart[], md5: '' };
    this.partialFiles.set(name, file);
    return createFetchTransfer(
      url,
      (chunk, headers) => {
        file.chunks.push(chunk);
        // Browsers have no MD5. The stub server's ETag is the MD5 of what it sent, corruption included.
        file.md5 = headers.get('ETag')?.replaceAll('"', '') ?? '';
      },
      onProgress,
    );
  }
}
