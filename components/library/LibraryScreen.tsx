import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { LibraryListQuery } from '@/hooks/library/useLibraryList';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import type { LibraryBatch, LibraryEntry } from '@/src/core/application/library/listLibraryEntries';

const SORTS = ['date', 'mushaf'] as const;
/** In screen heights, so that the next rows are ready before the user reaches them. */
const LOAD_MORE_THRESHOLD = 3;

interface LibraryScreenProps<LibraryRecord> {
  title: string;
  query: LibraryListQuery<LibraryRecord>;
  formatCount(count: number): string;
  emptyState: Omit<EmptyStateProps, 'action'>;
  renderEntry(entry: LibraryEntry<LibraryRecord>): ReactElement;
}

function SortControl(): ReactNode {
  const { t } = useLocale();
  const updatePreferences = useUpdatePreferences();
  return (
    <View className="pb-3">
      <SegmentedControl
        accessibilityLabel={t('library.sortLabel')}
        options={SORTS.map((value) => ({ value, label: t(`library.sorts.${value}`) }))}
        value={usePreference('librarySort')}
        onChange={(librarySort) => updatePreferences({ librarySort })}
      />
    </View>
  );
}

/** The screen that Bookmarks and Reflections share. */
export function LibraryScreen<LibraryRecord extends { id: string }>({
  title,
  query,
  formatCount,
  emptyState,
  renderEntry,
}: LibraryScreenProps<LibraryRecord>): ReactNode {
  const { t } = useLocale();
  const totalCount = query.data?.totalCount ?? 0;

  function renderList({ entries }: LibraryBatch<LibraryRecord>): ReactNode {
    if (entries.length === 0) {
      const action = { label: t('library.openMushaf'), onPress: () => router.navigate('/reader') };
      return <EmptyState {...emptyState} action={action} />;
    }
    return (
      <ScreenList
        testID="library-list"
        data={entries}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={query.loadMore}
        onEndReachedThreshold={LOAD_MORE_THRESHOLD}
        ListHeaderComponent={<SortControl />}
        ListFooterComponent={
          <Text aria-hidden size={13} color="muted" align="center" className="pt-2">
            {t('library.swipeHint')}
          </Text>
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={title} subtitle={totalCount > 0 ? formatCount(totalCount) : undefined} />
      <QueryView query={query}>{renderList}</QueryView>
    </Screen>
  );
}
