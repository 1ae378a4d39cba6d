import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Touchable } from '@/components/ui/Touchable';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import { useDownloadProgress, useIsWaitingForWifi } from '@/hooks/downloads/useDownloads';
import { useLocale } from '@/providers/LanguageProvider';
import { isPending, type Download, type DownloadRequest } from '@/src/core/domain/media/download';

interface ButtonsProps {
  surahName: string;
  request: DownloadRequest;
  download: Download | undefined;
}

function ProgressButton({ surahName, request, download }: ButtonsProps & { download: Download }): ReactNode {
  const { t, formatter } = useLocale();
  const { startDownloads, pauseDownloads } = useDownloadActions();
  const progress = useDownloadProgress(download);
  const canPause = !useIsWaitingForWifi(download) && isPending(download);
  return (
    <Touchable
      accessibilityLabel={t(`listen.download.${canPause ? 'pause' : 'resume'}`, { name: surahName })}
      aria-valuetext={formatter.formatPercent(progress)}
      onPress={() => (canPause ? pauseDownloads([download.id]) : startDownloads([request]))}
      className="items-center justify-center"
    >
      <ProgressRing size={32} strokeWidth={3} progress={progress}>
        <Icon name={canPause ? 'mc:pause' : 'arrow-down'} size={16} color="accent" />
      </ProgressRing>
    </Touchable>
  );
}

/** The controls at the end of a surah's row, for each state of its download. */
export function RecordingDownloadButtons(props: ButtonsProps): ReactNode {
  const { surahName: name, request, download } = props;
  const { t } = useLocale();
  const { startDownloads, deleteDownloads, requestDeletion } = useDownloadActions();

  if (!download) {
    return (
      <IconButton
        icon="download"
        variant="plain"
        color="muted"
        accessibilityLabel={t('listen.download.start', { name })}
        onPress={() => startDownloads([request])}
      />
    );
  }
  if (download.state === 'done') {
    return (
      <IconButton
        icon="mc:check-circle"
        variant="plain"
        color="accent"
        accessibilityLabel={t('downloads.deleteLabel', { name })}
        onPress={() => requestDeletion(name, [download.id])}
      />
    );
  }
  return (
    <View className="flex-row">
      <IconButton
        icon="x"
        variant="plain"
        color="muted"
        accessibilityLabel={t('listen.download.cancel', { name })}
        onPress={() => deleteDownloads([download.id])}
      />
      {download.state === 'failed' ? (
        <IconButton
          icon="rotate-cw"
          variant="plain"
          color="error"
          accessibilityLabel={t('listen.download.retry', { name })}
          onPress={() => startDownloads([request])}
        />
      ) : (
        <ProgressButton {...props} download={download} />
      )}
    </View>
  );
}
