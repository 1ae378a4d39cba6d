import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import { useDownloads, useIsWaitingForWifi } from '@/hooks/downloads/useDownloads';
import { useLocale } from '@/providers/LanguageProvider';
import type { ReciterIdentity, Recording } from '@/src/core/domain/media/catalogue';
import {
  createRecordingRequest,
  getDownloadId,
  isPending,
  sumSizes,
  type Download,
} from '@/src/core/domain/media/download';

function getIds(downloads: Download[]): string[] {
  return downloads.map(({ id }) => id);
}

/** The progress of one reciter's downloads, and the actions on all of them. */
export function DownloadAllCard({
  reciter,
  recordings,
}: {
  reciter: ReciterIdentity;
  recordings: Recording[];
}): ReactNode {
  const { t, formatter, language } = useLocale();
  const { startDownloads, pauseDownloads, deleteDownloads, requestDeletion } = useDownloadActions();
  const allDownloads = useDownloads();
  const requests = recordings.map((recording) => createRecordingRequest(reciter, recording));
  const downloads = requests.flatMap(({ target }) => allDownloads.get(getDownloadId(target)) ?? []);
  const remaining = requests.filter(
    ({ target }) => allDownloads.get(getDownloadId(target))?.state !== 'done',
  );
  const unfinished = downloads.filter(({ state }) => state !== 'done');
  const pending = downloads.filter(isPending);
  const isWaitingForWifi = useIsWaitingForWifi(pending.at(0));

  const doneCount = requests.length - remaining.length;
  const countText = t('listen.downloadedCount', { doneCount, totalCount: requests.length });
  const deletionName = t('downloads.storage.reciterAudio', { name: reciter.name[language] });
  const buttonProps = { isCompact: true, className: 'max-w-full grow' };
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-2">
          <Text size={14} weight="semibold">
            {countText}
          </Text>
          <ProgressBar accessibilityLabel={countText} progress={doneCount / requests.length} />
        </View>
        {doneCount > 0 && (
          <IconButton
            icon="trash-2"
            variant="control"
            color="error"
            accessibilityLabel={t('downloads.deleteLabel', { name: deletionName })}
            onPress={() => requestDeletion(deletionName, getIds(downloads))}
          />
        )}
      </View>
      {remaining.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {pending.length > 0 && !isWaitingForWifi ? (
            <Button
              {...buttonProps}
              label={t('listen.download.pauseAll')}
              variant="tinted"
              onPress={() => pauseDownloads(getIds(pending))}
            />
          ) : (
            <Button
              {...buttonProps}
              label={t(doneCount > 0 ? 'listen.download.remaining' : 'listen.download.all', {
                size: formatter.formatBytes(sumSizes(remaining)),
              })}
              icon="download"
              variant="tinted"
              onPress={() => startDownloads(remaining)}
            />
          )}
          {unfinished.length > 0 && (
            <Button
              {...buttonProps}
              label={t('listen.download.cancelAll')}
              variant="neutral"
              onPress={() => deleteDownloads(getIds(unfinished))}
            />
          )}
        </View>
      )}
    </Card>
  );
}
