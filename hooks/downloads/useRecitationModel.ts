import { useMedia } from '@/providers/DownloadProvider';
import { useStore } from '@/providers/useStore';
import type { MediaFile } from '@/src/core/domain/media/catalogue';
import type { Download } from '@/src/core/domain/media/download';

import { useCatalogue } from './useCatalogue';
import { useDownloadActions } from './useDownloadActions';
import { useDownloadsQuery } from './useDownloads';

type ModelState = 'absent' | 'downloading' | 'ready' | 'failed';

interface RecitationModel {
  /** Undefined until the stored downloads have been read. It stays `ready` during an update. */
  state: ModelState | undefined;
  /** The verified file, while `state` is `ready`. */
  uri: string | null;
  /** The file that the catalogue offers. */
  offeredFile: MediaFile | null;
  /** The download that is queued, running, paused or failed. */
  unfinishedDownload: Download | undefined;
  isUpdateAvailable: boolean;
  startDownload(): void;
  /** Replaces an installed model that does not load. */
  redownload(): void;
}

function findModel(downloads: ReadonlyMap<string, Download>, isDone: boolean): Download | undefined {
  return [...downloads.values()].findLast(
    ({ target, state }) => target.kind === 'model' && (state === 'done') === isDone,
  );
}

function getModelState(installed: Download | undefined, unfinished: Download | undefined): ModelState {
  if (installed) return 'ready';
  if (!unfinished) return 'absent';
  return unfinished.state === 'failed' ? 'failed' : 'downloading';
}

/** Sends no request by itself: `ModelDownloadCard` fetches the catalogue. */
export function useRecitationModel(): RecitationModel {
  const { manager } = useMedia();
  const { startDownloads, deleteDownloads } = useDownloadActions();
  const { isPending } = useDownloadsQuery();
  const offeredFile = useCatalogue({ canFetch: false }).data?.model ?? null;
  const installed = useStore(manager.downloads, (downloads) => findModel(downloads, true));
  const unfinished = useStore(manager.downloads, (downloads) => findModel(downloads, false));

  async function startDownload(): Promise<void> {
    if (!offeredFile) return;
    if (unfinished && unfinished.target.file.md5 !== offeredFile.md5) await deleteDownloads([unfinished.id]);
    await startDownloads([{ target: { kind: 'model', file: offeredFile } }]);
  }

  return {
    state: isPending ? undefined : getModelState(installed, unfinished),
    uri: installed ? manager.getUri(installed) : null,
    offeredFile,
    unfinishedDownload: unfinished,
    isUpdateAvailable: !!installed && !!offeredFile && installed.target.file.md5 !== offeredFile.md5,
    startDownload: () => void startDownload(),
    redownload: () => void deleteDownloads(installed ? [installed.id] : []).then(startDownload),
  };
}
