import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { useDownload, useDownloadStatusText, useIsOffline } from '@/hooks/downloads/useDownloads';
import { useLargeText } from '@/hooks/useLargeText';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { useStore } from '@/providers/useStore';
import type { ReciterIdentity, Recording } from '@/src/core/domain/media/catalogue';
import { createRecordingRequest, getRecordingDownloadId } from '@/src/core/domain/media/download';

import { RecordingDownloadButtons } from './RecordingDownloadButtons';

export function RecordingRow({
  reciter,
  recording,
}: {
  reciter: ReciterIdentity;
  recording: Recording;
}): ReactNode {
  const { surah, durationMs, sizeBytes } = recording;
  const { t, formatter } = useLocale();
  const { showToast } = useFeedback();
  const player = usePlayer();
  const isLargeText = useLargeText();
  const download = useDownload(getRecordingDownloadId(reciter.id, surah));
  const statusText = useDownloadStatusText(download);
  const isPlayable = !useIsOffline() || download?.state === 'done';
  const isCurrent = useStore(
    player.store,
    ({ track }) => track?.reciter.id === reciter.id && track.surah === surah,
  );
  const surahName = formatter.formatSurahName(surah);

  function getSubtitle(): string {
    if (statusText && download?.state !== 'done') return statusText;
    if (!isPlayable) return t('listen.issue.offline');
    return formatter.joinDetails(
      formatter.formatDuration(durationMs),
      statusText ?? formatter.formatBytes(sizeBytes),
    );
  }

  function playSurah(): void {
    if (isCurrent) {
      router.navigate({ pathname: '/player', params: { resume: 1 } });
    } else if (isPlayable) {
      void player.playTrack({ reciter, surah });
    } else {
      showToast({ message: t('listen.issue.offline') });
    }
  }

  const badge = isCurrent ? <IconBadge icon="volume-2" /> : <NumberBadge value={surah} />;
  return (
    <ListRow
      title={surahName}
      subtitle={getSubtitle()}
      leading={!isLargeText && badge}
      accessory={
        <RecordingDownloadButtons
          surahName={surahName}
          request={createRecordingRequest(reciter, recording)}
          download={download}
        />
      }
      onPress={playSurah}
    />
  );
}
