import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { DestinationList } from '@/components/mushaf/DestinationList';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/Section';
import { openDestination } from '@/hooks/mushaf/readerLinks';
import type { SearchOutcome } from '@/hooks/search/useSearch';
import { useLocale } from '@/providers/LanguageProvider';
import type { SearchResult } from '@/src/core/application/search/listSearchResults';
import { getQueryStatus, MAX_QUERY_LENGTH } from '@/src/core/domain/search/query';

import { SearchPrompt } from './SearchPrompt';
import { SearchResultCard } from './SearchResultCard';

/** In screen heights, so that the next rows are ready before the user reaches them. */
const LOAD_MORE_THRESHOLD = 2;

interface SearchResultListProps {
  outcome: SearchOutcome;
  onLoadMore(): void;
  onSelectExample(query: string): void;
}

function ResultsHeader({ outcome }: { outcome: SearchOutcome }): ReactNode {
  const { t } = useLocale();
  const { goTo, matchCount, matchedSpelling, requestedSpelling } = outcome;
  return (
    <View className="gap-2 pb-2">
      {goTo && !goTo.error && <SectionTitle>{t('search.goTo')}</SectionTitle>}
      {goTo && <DestinationList result={goTo} onSelect={openDestination} />}
      {matchedSpelling !== requestedSpelling && <Banner message={t(`search.fallback.${matchedSpelling}`)} />}
      {matchCount > 0 && (
        <View aria-live="polite">
          <SectionTitle>{t('common.ayahCount', { count: matchCount })}</SectionTitle>
        </View>
      )}
    </View>
  );
}

function NoResults({ outcome, onSelectExample }: Omit<SearchResultListProps, 'onLoadMore'>): ReactNode {
  const { t, formatter } = useLocale();
  switch (getQueryStatus(outcome.query)) {
    case 'empty':
      return <SearchPrompt spelling={outcome.requestedSpelling} onSelect={onSelectExample} />;
    case 'tooShort':
      return (
        <EmptyState icon="type" title={t('search.tooShort.title')} message={t('search.tooShort.message')} />
      );
    case 'tooLong':
      return (
        <Banner
          tone="error"
          message={t('search.tooLong', { maximum: formatter.formatNumber(MAX_QUERY_LENGTH) })}
        />
      );
    case 'valid':
      return (
        <EmptyState
          icon="search"
          title={t('search.noMatches.title')}
          message={t('search.noMatches.message')}
        />
      );
  }
}

export function SearchResultList({ outcome, onLoadMore, onSelectExample }: SearchResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const { query, requestedSpelling, goTo } = outcome;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, requestedSpelling]);

  return (
    <ScreenList
      ref={listRef}
      testID="search-results"
      data={outcome.results}
      keyExtractor={({ ayah }) => String(ayah.id)}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      onEndReached={onLoadMore}
      onEndReachedThreshold={LOAD_MORE_THRESHOLD}
      ListHeaderComponent={<ResultsHeader outcome={outcome} />}
      ListEmptyComponent={goTo ? null : <NoResults outcome={outcome} onSelectExample={onSelectExample} />}
    />
  );
}
