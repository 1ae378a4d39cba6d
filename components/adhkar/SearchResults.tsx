import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/Section';
import { useSearchableAdhkar } from '@/hooks/adhkar/useHisn';
import { useLocale } from '@/providers/LanguageProvider';
import type { Dhikr, HisnChapter } from '@/src/core/domain/adhkar/hisn';
import { searchAdhkar, searchChapters } from '@/src/core/domain/adhkar/searchHisn';

import { ChapterRow } from './ChapterRow';
import { DhikrResultRow } from './DhikrResultRow';

type ResultItem =
  | { type: 'heading'; text: string }
  | { type: 'chapter'; chapter: HisnChapter }
  | { type: 'dhikr'; dhikr: Dhikr };

export function SearchResults({ chapters, query }: { chapters: HisnChapter[]; query: string }): ReactNode {
  const { t } = useLocale();

  function createGroup(heading: 'chapters' | 'texts', items: ResultItem[]): ResultItem[] {
    if (items.length === 0) return [];
    return [{ type: 'heading', text: t(`adhkar.search.${heading}`, { total: items.length }) }, ...items];
  }

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    if (item.type === 'chapter') return <ChapterRow chapter={item.chapter} />;
    if (item.type === 'dhikr') return <DhikrResultRow dhikr={item.dhikr} query={query} />;
    return (
      <View className="pb-2">
        <SectionTitle>{item.text}</SectionTitle>
      </View>
    );
  }

  return (
    <QueryView query={useSearchableAdhkar()}>
      {(entries) => (
        <ScreenList
          // A new query starts at the top of its results.
          key={query}
          data={[
            ...createGroup(
              'chapters',
              searchChapters(chapters, query).map((chapter) => ({ type: 'chapter', chapter })),
            ),
            ...createGroup(
              'texts',
              searchAdhkar(entries, query).map((dhikr) => ({ type: 'dhikr', dhikr })),
            ),
          ]}
          renderItem={renderItem}
          getItemType={(item) => item.type}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('adhkar.search.emptyTitle')}
              message={t('adhkar.search.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
