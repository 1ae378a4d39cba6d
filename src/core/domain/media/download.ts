import { z } from 'zod';

import { mediaFileSchema, reciterIdentitySchema, type Recording, type ReciterIdentity } from './catalogue';
import { surahSchema } from '../quran/references';

export const downloadTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('model'), file: mediaFileSchema }),
  z.object({
    kind: z.literal('recording'),
    reciter: reciterIdentitySchema,
    surah: surahSchema,
    file: mediaFileSchema,
  }),
]);

export const downloadFailureSchema = z.enum(['connection', 'server', 'corrupt', 'storage']);

export type DownloadTarget = z.infer<typeof downloadTargetSchema>;
export type DownloadFailure = z.infer<typeof downloadFailureSchema>;
export type DownloadState = 'queued' | 'downloading' | 'paused' | 'done' | 'failed';

export interface Download {
  id: string;
  target: DownloadTarget;
  state: DownloadState;
  failure: DownloadFailure | null;
  allowsCellular: boolean;
}

export interface DownloadRequest {
  target: DownloadTarget;
  /** Stored with the download, so that a later catalogue cannot pair the file with other timings. */
  recording?: Recording;
}

export interface ReciterUsage {
  reciter: ReciterIdentity;
  downloadIds: string[];
  doneCount: number;
  doneBytes: number;
}

export function getRecordingDownloadId(reciterId: string, surah: number): string {
  return `audio.${reciterId}.${surah}`;
}

/** Each model version has its own id, so the installed one stays usable during an update. */
export function getDownloadId(target: DownloadTarget): string {
  if (target.kind === 'model') return `model.${target.file.md5}`;
  return getRecordingDownloadId(target.reciter.id, target.surah);
}

/** iOS chooses the decoder of a local file by its extension, so the name keeps the one in the URL. */
export function getFileName({ id, target }: Pick<Download, 'id' | 'target'>): string {
  return id + (/\.\w+$/.exec(target.file.url)?.[0] ?? '');
}

export function createRecordingRequest({ id, name }: ReciterIdentity, recording: Recording): DownloadRequest {
  const { surah, version, sizeBytes, url, md5 } = recording;
  return {
    target: { kind: 'recording', reciter: { id, name }, surah, file: { version, sizeBytes, url, md5 } },
    recording,
  };
}

export function isPending({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

export function sumSizes(items: readonly { target: DownloadTarget }[]): number {
  return items.reduce((total, { target }) => total + target.file.sizeBytes, 0);
}

export function summarizeByReciter(downloads: Iterable<Download>): ReciterUsage[] {
  const usages = new Map<string, ReciterUsage>();
  for (const { id, target, state } of downloads) {
    if (target.kind !== 'recording') continue;
    const { reciter } = target;
    const usage = usages.get(reciter.id) ?? { reciter, downloadIds: [], doneCount: 0, doneBytes: 0 };
    usage.downloadIds.push(id);
    if (state === 'done') {
      usage.doneCount += 1;
      usage.doneBytes += target.file.sizeBytes;
    }
    usages.set(reciter.id, usage);
  }
  return [...usages.values()];
}
