import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/Section';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { summarizeByReciter } from '@/src/core/domain/media/download';
import type { ListedReciter } from '@/src/core/domain/media/listReciters';
import { filterReciters } from '@/src/core/domain/media/search';

import { ContinueListeningCard } from './ContinueListeningCard';
import { ListSearch, NoMatches, OfflineNotice } from './listParts';

function ReciterRow({ reciter, doneCount }: { reciter: ListedReciter; doneCount: number }): ReactNode {
  const { t, formatter, language } = useLocale();
  const isLargeText = useLargeText();
  const isCurrent = usePlayerState('track')?.reciter.id === reciter.id;
  const countText =
    doneCount > 0
      ? t('listen.downloadedCount', { doneCount, totalCount: reciter.surahCount })
      : t('listen.surahCount', { count: reciter.surahCount });
  return (
    <ListRow
      title={reciter.name[language]}
      subtitle={formatter.joinDetails(t(`listen.styles.${reciter.style}`), countText)}
      leading={!isLargeText && <IconBadge icon={isCurrent ? 'volume-2' : 'headphones'} />}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      onPress={() => router.navigate({ pathname: '/listen/[reciterId]', params: { reciterId: reciter.id } })}
    />
  );
}

export function ReciterList({
  reciters,
  onRefresh,
}: {
  reciters: ListedReciter[];
  onRefresh(): void;
}): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const hasTrack = usePlayerState('track') !== null;
  const usages = summarizeByReciter(useDownloads().values());
  const doneCounts = new Map(usages.map(({ reciter, doneCount }) => [reciter.id, doneCount]));

  if (reciters.length === 0) {
    return (
      <EmptyState
        icon="headphones"
        title={t('listen.empty.title')}
        message={t('listen.empty.message')}
        action={{ label: t('common.retry'), onPress: onRefresh }}
      />
    );
  }
  return (
    <ScreenList
      data={filterReciters(reciters, query)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReciterRow reciter={item} doneCount={doneCounts.get(item.id) ?? 0} />}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          <OfflineNotice />
          {!hasTrack && <ContinueListeningCard />}
          <ListSearch
            label={t('listen.searchReciters')}
            itemCount={reciters.length}
            query={query}
            onChange={setQuery}
          />
          <SectionTitle>{t('listen.reciters')}</SectionTitle>
        </View>
      }
      ListEmptyComponent={NoMatches}
    />
  );
}
