import type { MediaFile, Reciter, ReciterIdentity } from './catalogue';
import { summarizeByReciter, type Download } from './download';

/** A reciter of the catalogue, or a `withdrawn` one, which has no manifest and only its downloaded surahs. */
export interface ListedReciter extends ReciterIdentity {
  style: Reciter['style'] | 'withdrawn';
  surahCount: number;
  manifest: MediaFile | null;
}

/** Returns `offeredReciters`, then the reciters that have left the catalogue but still have downloads. */
export function listReciters(offeredReciters: Reciter[], downloads: Iterable<Download>): ListedReciter[] {
  const offeredIds = new Set(offeredReciters.map(({ id }) => id));
  const withdrawnReciters = summarizeByReciter(downloads)
    .filter(({ reciter, doneCount }) => doneCount > 0 && !offeredIds.has(reciter.id))
    .map(({ reciter, doneCount }): ListedReciter => ({
      ...reciter,
      style: 'withdrawn',
      surahCount: doneCount,
      manifest: null,
    }));
  return [...offeredReciters, ...withdrawnReciters];
}
