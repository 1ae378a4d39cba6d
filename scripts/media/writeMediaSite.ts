import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { MediaSite } from './createMediaSite';

/** Keeps the files of earlier builds, which phones with a cached catalogue still request. */
export function writeMediaSite(site: MediaSite, outputDirectory: string): void {
  for (const [url, readContent] of site) {
    const filePath = path.join(outputDirectory, url);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, readContent());
  }
}
