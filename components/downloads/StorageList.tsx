import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import { useDownloads, useDownloadStatusText } from '@/hooks/downloads/useDownloads';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import {
  summarizeByReciter,
  sumSizes,
  type Download,
  type ReciterUsage,
} from '@/src/core/domain/media/download';

interface StorageRowProps {
  icon: IconName;
  title: string;
  details: string[];
  /** Completes "Delete …". */
  deletionName: string;
  downloadIds: string[];
}

function StorageRow({ icon, title, details, deletionName, downloadIds }: StorageRowProps): ReactNode {
  const { t, formatter } = useLocale();
  const { requestDeletion } = useDownloadActions();
  const isLargeText = useLargeText();
  return (
    <View className="flex-row items-center gap-3 py-3">
      {!isLargeText && <IconBadge icon={icon} size={40} />}
      <View accessible className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text size={13} color="muted">
          {formatter.joinDetails(...details)}
        </Text>
      </View>
      <IconButton
        icon="trash-2"
        variant="plain"
        color="error"
        accessibilityLabel={t('downloads.deleteLabel', { name: deletionName })}
        onPress={() => requestDeletion(deletionName, downloadIds)}
      />
    </View>
  );
}

function ModelRow({ download }: { download: Download }): ReactNode {
  const { t, formatter } = useLocale();
  const statusText = useDownloadStatusText(download) ?? '';
  return (
    <StorageRow
      icon="mic"
      title={t('downloads.model.title')}
      details={[formatter.formatBytes(download.target.file.sizeBytes), statusText]}
      deletionName={t('downloads.model.name')}
      downloadIds={[download.id]}
    />
  );
}

function ReciterRow({ usage }: { usage: ReciterUsage }): ReactNode {
  const { t, formatter, language } = useLocale();
  const { reciter, downloadIds, doneCount, doneBytes } = usage;
  const unfinishedCount = downloadIds.length - doneCount;
  const details = [formatter.formatBytes(doneBytes), t('listen.surahCount', { count: doneCount })];
  if (unfinishedCount > 0) details.push(t('downloads.storage.unfinished', { count: unfinishedCount }));
  return (
    <StorageRow
      icon="headphones"
      title={reciter.name[language]}
      details={details}
      deletionName={t('downloads.storage.reciterAudio', { name: reciter.name[language] })}
      downloadIds={downloadIds}
    />
  );
}

function UsageCard({ usedBytes }: { usedBytes: number }): ReactNode {
  const { t, formatter } = useLocale();
  const freeBytes = useServices().downloadFiles.getFreeBytes();
  return (
    <Card className="gap-1 p-5">
      <Text size={14} color="muted">
        {t('downloads.storage.used')}
      </Text>
      <Text size={32} weight="bold" maxScale={1.5}>
        {formatter.formatBytes(usedBytes)}
      </Text>
      <ProgressBar
        accessibilityLabel={t('downloads.storage.used')}
        progress={usedBytes / Math.max(usedBytes + freeBytes, 1)}
        className="my-2"
      />
      <Text size={13} color="muted">
        {t('downloads.storage.free', { size: formatter.formatBytes(freeBytes) })}
      </Text>
    </Card>
  );
}

export function StorageList(): ReactNode {
  const { t } = useLocale();
  const downloads = [...useDownloads().values()];
  const models = downloads.filter(({ target }) => target.kind === 'model');
  const usages = summarizeByReciter(downloads);

  if (downloads.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="hard-drive"
          title={t('downloads.storage.empty.title')}
          message={t('downloads.storage.empty.message')}
          action={{ label: t('listen.browseReciters'), onPress: () => router.navigate('/listen') }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <UsageCard usedBytes={sumSizes(downloads.filter(({ state }) => state === 'done'))} />
      {models.length > 0 && (
        <Section>
          {models.map((download) => (
            <ModelRow key={download.id} download={download} />
          ))}
        </Section>
      )}
      {usages.length > 0 && (
        <Section title={t('downloads.storage.audio')}>
          {usages.map((usage) => (
            <ReciterRow key={usage.reciter.id} usage={usage} />
          ))}
        </Section>
      )}
      <Text size={13} color="muted" className="px-1">
        {t('downloads.storage.footer')}
      </Text>
    </ScreenScrollView>
  );
}
