import type { DownloadRecords, StoredDownload } from './DownloadRecords';
import { getFileName, type Download } from '../../domain/media/download';
import type { DownloadFiles } from '../ports/media';

/**
 * Returns the stored downloads that the directory confirms, and deletes every other record and file.
 * An interrupted download returns as paused, so that a launch opens no connection.
 */
export async function reconcileDownloads(
  records: DownloadRecords,
  files: DownloadFiles,
): Promise<Download[]> {
  const [storedDownloads, entries] = await Promise.all([records.listDownloads(), files.listFiles()]);
  const sizesByName = new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const isLost = (download: StoredDownload): boolean =>
    download.state === 'done' && sizesByName.get(getFileName(download)) !== download.target.file.sizeBytes;

  const retained = storedDownloads.filter((download) => !isLost(download));
  const retainedNames = new Set(retained.filter(({ state }) => state === 'done').map(getFileName));
  // Whatever cannot be deleted now is found again at the next launch.
  await Promise.allSettled([
    records.deleteDownloads(storedDownloads.filter(isLost).map(({ id }) => id)),
    ...entries.filter(({ name }) => !retainedNames.has(name)).map(({ name }) => files.deleteFile(name)),
  ]);
  return retained.map((download) => ({
    ...download,
    state: download.state === 'queued' ? 'paused' : download.state,
    allowsCellular: false,
  }));
}
