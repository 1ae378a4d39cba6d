import { useMedia } from '@/providers/DownloadProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { sumSizes, type DownloadRequest } from '@/src/core/domain/media/download';

interface DownloadActions {
  /** Starts, resumes or retries, after checking the free space and asking about mobile data. */
  startDownloads(requests: DownloadRequest[]): Promise<void>;
  pauseDownloads(ids: string[]): void;
  /** Cancels or deletes with no question. */
  deleteDownloads(ids: string[]): Promise<void>;
  /** `name` completes "Delete …?". */
  requestDeletion(name: string, ids: string[]): Promise<void>;
}

/** Each action reports its own failure and never rejects. */
export function useDownloadActions(): DownloadActions {
  const { t, formatter } = useLocale();
  const { showToast, requestConfirmation } = useFeedback();
  const { network } = useServices();
  const { manager } = useMedia();

  async function enqueueWithChecks(requests: DownloadRequest[]): Promise<void> {
    const missingBytes = manager.calculateMissingBytes(requests);
    if (missingBytes > 0) {
      return showToast({ message: t('downloads.noSpace', { size: formatter.formatBytes(missingBytes) }) });
    }
    const isCellular = (await network.getConnectionType()) === 'cellular';
    if (isCellular) {
      const size = formatter.formatBytes(sumSizes(requests));
      const isConfirmed = await requestConfirmation({
        title: t('downloads.cellular.title'),
        message: t('downloads.cellular.message', { size }),
        confirmLabel: t('downloads.cellular.confirm', { size }),
      });
      if (!isConfirmed) return;
    }
    await manager.enqueue(requests, { allowsCellular: isCellular });
  }

  function deleteDownloads(ids: string[]): Promise<void> {
    return manager.deleteDownloads(ids).catch(() => showToast({ message: t('downloads.deleteFailed') }));
  }

  return {
    startDownloads: (requests) =>
      enqueueWithChecks(requests).catch(() => showToast({ message: t('common.saveFailed') })),
    pauseDownloads: (ids) => manager.pauseDownloads(ids),
    deleteDownloads,
    async requestDeletion(name, ids) {
      const finished = ids
        .flatMap((id) => manager.getDownload(id) ?? [])
        .filter(({ state }) => state === 'done');
      const isConfirmed = await requestConfirmation({
        title: t('downloads.deleteTitle', { name }),
        message: t('downloads.deleteMessage', { size: formatter.formatBytes(sumSizes(finished)) }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await deleteDownloads(ids);
    },
  };
}
