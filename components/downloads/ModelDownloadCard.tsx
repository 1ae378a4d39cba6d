import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/hooks/downloads/useCatalogue';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import {
  useDownloadProgress,
  useDownloadStatusText,
  useIsOffline,
  useIsWaitingForWifi,
} from '@/hooks/downloads/useDownloads';
import { useRecitationModel } from '@/hooks/downloads/useRecitationModel';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { isPending, type Download } from '@/src/core/domain/media/download';

function ModelProgress({ download, onResume }: { download: Download; onResume(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const { pauseDownloads, deleteDownloads } = useDownloadActions();
  const progress = useDownloadProgress(download);
  const statusText = useDownloadStatusText(download) ?? '';
  const isWaitingForWifi = useIsWaitingForWifi(download);
  const { sizeBytes } = download.target.file;
  const progressText = t('downloads.progress', {
    received: formatter.formatPercent(progress),
    total: formatter.formatBytes(sizeBytes),
  });

  const mainAction =
    isPending(download) && !isWaitingForWifi
      ? { label: t('downloads.pause'), onPress: () => pauseDownloads([download.id]) }
      : { label: t(isWaitingForWifi ? 'downloads.cellular.use' : 'downloads.resume'), onPress: onResume };
  return (
    <View className="gap-2">
      <ProgressBar accessibilityLabel={t('downloads.model.title')} progress={progress} />
      <Text size={13} color="muted" isTabular>
        {formatter.joinDetails(statusText, progressText)}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button {...mainAction} variant="tinted" isCompact className="max-w-full grow" />
        <Button
          label={t('common.cancel')}
          variant="neutral"
          isCompact
          className="max-w-full grow"
          onPress={() => deleteDownloads([download.id])}
        />
      </View>
    </View>
  );
}

/** Offers the recitation model or its update, and draws nothing while the installed one is current. */
export function ModelDownloadCard(): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const isOffline = useIsOffline();
  const catalogue = useCatalogue();
  const { state, offeredFile, unfinishedDownload, isUpdateAvailable, startDownload } = useRecitationModel();
  const statusText = useDownloadStatusText(unfinishedDownload);
  if (state === undefined || (state === 'ready' && !isUpdateAvailable)) return null;

  function renderOffer(): ReactNode {
    if (unfinishedDownload && unfinishedDownload.state !== 'failed') {
      return <ModelProgress download={unfinishedDownload} onResume={startDownload} />;
    }
    if (offeredFile) {
      const size = formatter.formatBytes(offeredFile.sizeBytes);
      const label = t(isUpdateAvailable ? 'downloads.model.update' : 'downloads.model.download', { size });
      return (
        <>
          {statusText && !isOffline ? <Banner tone="error" message={statusText} /> : null}
          <Button
            label={unfinishedDownload ? t('common.retry') : label}
            icon={unfinishedDownload ? 'rotate-cw' : 'download'}
            variant={isUpdateAvailable ? 'tinted' : 'primary'}
            isDisabled={isOffline}
            onPress={startDownload}
          />
        </>
      );
    }
    if (isOffline) return null;
    const issue = catalogue.data ? 'missing' : catalogue.issue;
    if (!issue) return <Button label={t('common.loading')} variant="tinted" isBusy onPress={startDownload} />;
    return (
      <Banner
        tone="warning"
        message={t(`downloads.model.issue.${issue}`)}
        action={
          issue === 'unconfigured' ? undefined : { label: t('common.retry'), onPress: catalogue.refetch }
        }
      />
    );
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        {!isLargeText && <IconBadge icon="download-cloud" />}
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {t(isUpdateAvailable ? 'downloads.model.updateTitle' : 'downloads.model.title')}
          </Text>
          <Text size={13} color="muted">
            {t(isUpdateAvailable ? 'downloads.model.updateDescription' : 'downloads.model.description')}
          </Text>
        </View>
      </View>
      {isOffline && <Banner tone="warning" icon="wifi-off" message={t('downloads.model.issue.offline')} />}
      {renderOffer()}
    </Card>
  );
}
