import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMedia } from '@/providers/DownloadProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';
import type { Download } from '@/src/core/domain/media/download';

/** Succeeds once the stored downloads have been reconciled with the files on disk. */
export function useDownloadsQuery(): UseQueryResult<true> {
  const { manager } = useMedia();
  return useQuery({
    queryKey: ['downloads'],
    queryFn: () => manager.load().then((): true => true),
  });
}

export function useDownloads(): ReadonlyMap<string, Download> {
  return useStore(useMedia().manager.downloads, (downloads) => downloads);
}

export function useDownload(id: string): Download | undefined {
  return useStore(useMedia().manager.downloads, (downloads) => downloads.get(id));
}

/** Returns a ratio from 0 to 1, in steps of one percent so that its caller re-renders at most 100 times. */
export function useDownloadProgress(download: Download | undefined): number {
  return useStore(useMedia().manager.receivedBytes, (receivedBytes) => {
    if (!download) return 0;
    const ratio = (receivedBytes[download.id] ?? 0) / download.target.file.sizeBytes;
    return Math.min(Math.floor(ratio * 100) / 100, 1);
  });
}

export function useIsOffline(): boolean {
  return useStore(useMedia().manager.connectionType, (type) => type === 'offline');
}

export function useIsWaitingForWifi(download: Download | undefined): boolean {
  const isCellular = useStore(useMedia().manager.connectionType, (type) => type === 'cellular');
  return isCellular && download?.state === 'queued' && !download.allowsCellular;
}

export function useDownloadStatusText(download: Download | undefined): string | null {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi(download);
  if (!download) return null;
  if (download.state === 'failed') return t(`downloads.failure.${download.failure ?? 'connection'}`);
  if (download.state === 'queued' && isOffline) return t('downloads.status.waitingForConnection');
  return t(`downloads.status.${isWaitingForWifi ? 'waitingForWifi' : download.state}`);
}
