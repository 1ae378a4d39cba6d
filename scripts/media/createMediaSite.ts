import { createHash } from 'node:crypto';
import { z } from 'zod';

import {
  catalogueSchema,
  recordingSchema,
  type AyahTimings,
  type MediaFile,
  type Reciter,
} from '@/src/core/domain/media/catalogue';

export const CATALOGUE_NAME = 'catalogue.json';
const VERSION_LENGTH = 12;

/** Contents are read on demand, because a full site does not fit in memory. */
export type ContentReader = () => Buffer;

export interface SourceRecording {
  surah: number;
  extension: string;
  durationMs: number;
  ayahRangesMs: AyahTimings;
  readContent: ContentReader;
}

export interface SourceReciter extends Pick<Reciter, 'id' | 'name' | 'style'> {
  recordings: SourceRecording[];
}

export interface MediaSource {
  reciters: SourceReciter[];
  readModel: ContentReader | null;
}

/** The files of the static site by relative URL. The catalogue is last. */
export type MediaSite = Map<string, ContentReader>;

export function calculateMd5(content: Uint8Array): string {
  return createHash('md5').update(content).digest('hex');
}

export function parseOrExplain<Value>(schema: z.ZodType<Value>, value: unknown, label: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${label} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Every name except the catalogue's contains the digest, so a changed file never meets a stale cache. */
export function createMediaSite({ reciters, readModel }: MediaSource): MediaSite {
  const site: MediaSite = new Map();

  function addFile(stem: string, extension: string, readContent: ContentReader): MediaFile {
    const content = readContent();
    const md5 = calculateMd5(content);
    const version = md5.slice(0, VERSION_LENGTH);
    const url = `${stem}-${version}.${extension}`;
    site.set(url, readContent);
    return { version, sizeBytes: content.length, url, md5 };
  }

  function addReciter({ recordings: sourceRecordings, ...reciter }: SourceReciter): Reciter {
    const directory = `reciters/${reciter.id}`;
    const recordings = sourceRecordings.map(({ extension, readContent, ...timings }) => {
      const file = addFile(`${directory}/${String(timings.surah).padStart(3, '0')}`, extension, readContent);
      return parseOrExplain(
        recordingSchema,
        { ...file, ...timings },
        `surah ${timings.surah} of ${reciter.id}`,
      );
    });
    const content = Buffer.from(JSON.stringify({ recordings }));
    const manifest = addFile(`${directory}/manifest`, 'json', () => content);
    return { ...reciter, surahCount: recordings.length, manifest };
  }

  const catalogue = parseOrExplain(
    catalogueSchema,
    {
      formatVersion: 1,
      model: readModel && addFile('model/recitation', 'bin', readModel),
      reciters: reciters.map(addReciter),
    },
    CATALOGUE_NAME,
  );
  site.set(CATALOGUE_NAME, () => Buffer.from(JSON.stringify(catalogue)));
  return site;
}
