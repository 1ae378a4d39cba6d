import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ui/ScreenList';
import { useRecordings } from '@/hooks/downloads/useCatalogue';
import { useLocale } from '@/providers/LanguageProvider';
import type { ListedReciter } from '@/src/core/domain/media/listReciters';
import { filterRecordings } from '@/src/core/domain/media/search';

import { DownloadAllCard } from './DownloadAllCard';
import { ListSearch, NoMatches, OfflineNotice } from './listParts';
import { MediaQueryView } from './MediaQueryView';
import { RecordingRow } from './RecordingRow';

export function RecordingList({ reciter }: { reciter: ListedReciter }): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <MediaQueryView query={useRecordings(reciter)}>
      {(recordings) => (
        <ScreenList
          data={filterRecordings(recordings, query)}
          keyExtractor={({ surah }) => String(surah)}
          renderItem={({ item }) => <RecordingRow reciter={reciter} recording={item} />}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              <OfflineNotice />
              <DownloadAllCard reciter={reciter} recordings={recordings} />
              <ListSearch
                label={t('listen.searchSurahs')}
                itemCount={recordings.length}
                query={query}
                onChange={setQuery}
              />
            </View>
          }
          ListEmptyComponent={NoMatches}
        />
      )}
    </MediaQueryView>
  );
}
