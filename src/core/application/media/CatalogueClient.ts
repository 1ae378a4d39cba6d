import { z } from 'zod';

import type { DownloadRecords } from './DownloadRecords';
import { MediaError } from './MediaError';
import {
  catalogueSchema,
  manifestSchema,
  type Catalogue,
  type MediaFile,
  type Recording,
} from '../../domain/media/catalogue';
import type { NetworkMonitor } from '../ports/core';
import type { MediaHost } from '../ports/media';

const CATALOGUE_KEY = 'catalogue';

const cachedManifestSchema = manifestSchema.extend({ md5: z.string() });

type CachedManifest = z.infer<typeof cachedManifestSchema>;

/** Reads the catalogue and each reciter's manifest, and keeps the last valid copies for offline use. */
export class CatalogueClient {
  private catalogue: Catalogue | undefined;
  private readonly manifests = new Map<string, CachedManifest>();

  constructor(
    private readonly host: MediaHost,
    private readonly network: NetworkMonitor,
    private readonly records: DownloadRecords,
  ) {}

  getFileUrl(file: MediaFile): string {
    return this.getCatalogueUrl().replace(/[^/]*$/, file.url);
  }

  async readCachedCatalogue(): Promise<Catalogue | null> {
    if (this.host.getCatalogueUrl() === null) return null;
    const catalogue =
      this.catalogue ?? catalogueSchema.safeParse(await this.records.readDocument(CATALOGUE_KEY)).data;
    // A fetch may have finished during the read.
    this.catalogue ??= catalogue;
    return this.catalogue ?? null;
  }

  async fetchCatalogue(): Promise<Catalogue> {
    const catalogue = await this.fetchDocument(this.getCatalogueUrl(), catalogueSchema);
    this.catalogue = catalogue;
    await this.cacheDocument(CATALOGUE_KEY, catalogue);
    return catalogue;
  }

  async loadCatalogue(): Promise<Catalogue> {
    return (await this.readCachedCatalogue()) ?? this.fetchCatalogue();
  }

  /**
   * Fetches the manifest only when the catalogue names a digest other than the cached one. A reciter that has
   * left the catalogue keeps its downloaded recordings.
   */
  async loadRecordings(reciterId: string): Promise<Recording[]> {
    const reciter = (await this.loadCatalogue()).reciters.find(({ id }) => id === reciterId);
    if (!reciter) return this.readDownloadedRecordings(reciterId);

    const key = `manifest.${reciterId}`;
    let manifest =
      this.manifests.get(key) ?? cachedManifestSchema.safeParse(await this.records.readDocument(key)).data;
    if (manifest?.md5 !== reciter.manifest.md5) {
      try {
        const { recordings } = await this.fetchDocument(this.getFileUrl(reciter.manifest), manifestSchema);
        manifest = { recordings, md5: reciter.manifest.md5 };
        await this.cacheDocument(key, manifest);
      } catch (error) {
        if (!manifest) throw error;
      }
    }
    this.manifests.set(key, manifest);
    return manifest.recordings;
  }

  private async readDownloadedRecordings(reciterId: string): Promise<Recording[]> {
    const downloads = (await this.records.listDownloads()).filter(
      ({ state, target }) =>
        state === 'done' && target.kind === 'recording' && target.reciter.id === reciterId,
    );
    if (downloads.length === 0) throw new MediaError('missing');
    const recordings = await Promise.all(downloads.map(({ id }) => this.records.findRecording(id)));
    return recordings
      .filter((recording) => recording !== null)
      .sort((first, second) => first.surah - second.surah);
  }

  private getCatalogueUrl(): string {
    const url = this.host.getCatalogueUrl();
    if (url === null) throw new MediaError('unconfigured');
    return url;
  }

  private async fetchDocument<Value>(url: string, schema: z.ZodType<Value>): Promise<Value> {
    if ((await this.network.getConnectionType()) === 'offline') throw new MediaError('offline');
    try {
      return schema.parse(await this.host.fetchJson(url));
    } catch (cause) {
      throw new MediaError('unavailable', { cause });
    }
  }

  /** A full disk must not prevent streaming, so a failed write only loses the offline copy. */
  private cacheDocument(key: string, document: unknown): Promise<void> {
    return this.records.writeDocument(key, document).catch(() => undefined);
  }
}
