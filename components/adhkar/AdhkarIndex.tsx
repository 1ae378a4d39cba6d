import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFavouriteIds } from '@/hooks/adhkar/useDhikrProgress';
import { useAdhkar } from '@/hooks/adhkar/useHisn';
import { useLocale } from '@/providers/LanguageProvider';
import type { Dhikr, HisnChapter } from '@/src/core/domain/adhkar/hisn';

import { AdhkarShortcuts } from './AdhkarShortcuts';
import { ChapterRow } from './ChapterRow';
import { DailyAdhkarCards } from './DailyAdhkarCards';
import { FavouriteCard } from './FavouriteCard';

const TABS = ['chapters', 'favourites'] as const;

function renderItem({ item }: { item: HisnChapter | Dhikr }): ReactElement {
  if ('number' in item) return <ChapterRow chapter={item} />;
  return (
    <View className="pb-3">
      <FavouriteCard dhikr={item} />
    </View>
  );
}

export function AdhkarIndex({ chapters }: { chapters: HisnChapter[] }): ReactNode {
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('chapters');
  const favouriteIds = useFavouriteIds();
  const favourites = useAdhkar(favouriteIds.data);
  return (
    <ScreenList<HisnChapter | Dhikr>
      data={tab === 'chapters' ? chapters : favourites.data}
      renderItem={renderItem}
      keyExtractor={(item) => ('id' in item ? item.id : String(item.number))}
      getItemType={() => tab}
      ListHeaderComponent={
        <View className="gap-2 pb-3">
          <DailyAdhkarCards />
          <AdhkarShortcuts />
          <View className="pt-1">
            <SegmentedControl
              accessibilityLabel={t('adhkar.tabs.label')}
              options={TABS.map((value) => ({ value, label: t(`adhkar.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <QueryView<unknown>
          query={favouriteIds.isError ? favouriteIds : favourites}
          placeholder={<Skeleton rowCount={2} rowHeight={160} />}
        >
          {() => (
            <EmptyState
              icon="star"
              title={t('adhkar.favourites.emptyTitle')}
              message={t('adhkar.favourites.emptyMessage')}
              action={{ label: t('adhkar.favourites.emptyAction'), onPress: () => setTab('chapters') }}
            />
          )}
        </QueryView>
      }
    />
  );
}
