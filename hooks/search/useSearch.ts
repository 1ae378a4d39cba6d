import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import {
  listSearchResults,
  SEARCH_BATCH_SIZE,
  type SearchResult,
} from '@/src/core/application/search/listSearchResults';
import type { DestinationResult } from '@/src/core/domain/quran/parseDestination';
import { findGoTo } from '@/src/core/domain/search/findGoTo';
import { findMatches } from '@/src/core/domain/search/findMatches';
import type { SearchMatches, SearchTexts, Spelling } from '@/src/core/domain/search/types';

export interface SearchOutcome {
  /** The query that these results answer. It lags the field while the next results load. */
  query: string;
  requestedSpelling: Spelling;
  matchedSpelling: Spelling;
  matchCount: number;
  goTo: DestinationResult | null;
  /** The leading results that have been loaded so far. */
  results: SearchResult[];
}

interface Search {
  data: SearchOutcome | undefined;
  isError: boolean;
  refetch(): void;
  loadMore(): void;
}

/** Preloads the search text on mount. Every match is found at once; rows are loaded as the list scrolls. */
export function useSearch(query: string, spelling: Spelling): Search {
  const { repositories } = useServices();
  const textsQuery = useQuery({
    queryKey: ['searchTexts'],
    staleTime: 'static',
    queryFn: () => repositories.search.loadTexts(),
  });
  const texts = textsQuery.data;
  const matches = useMemo(() => texts && findMatches(texts, query, spelling), [texts, query, spelling]);

  async function loadBatch(
    searchTexts: SearchTexts,
    found: SearchMatches,
    offset: number,
  ): Promise<SearchOutcome> {
    const range = { offset, limit: SEARCH_BATCH_SIZE };
    return {
      query,
      requestedSpelling: spelling,
      matchedSpelling: found.spelling,
      matchCount: found.ayahIds.length,
      goTo: findGoTo(query, found.ayahIds.length),
      results: await listSearchResults(repositories.quran, searchTexts, found, range),
    };
  }

  const resultsQuery = useInfiniteQuery({
    queryKey: ['searchResults', spelling, query],
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
    initialPageParam: 0,
    queryFn: texts && matches ? ({ pageParam }) => loadBatch(texts, matches, pageParam) : skipToken,
    getNextPageParam: ({ matchCount }, _batches, offset) =>
      offset + SEARCH_BATCH_SIZE < matchCount ? offset + SEARCH_BATCH_SIZE : undefined,
    select: mergeBatches,
  });

  return {
    data: resultsQuery.data,
    isError: textsQuery.isError || resultsQuery.isError,
    refetch: () => void (texts ? resultsQuery : textsQuery).refetch(),
    loadMore: () => {
      if (resultsQuery.hasNextPage) void resultsQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}

function mergeBatches({ pages }: { pages: SearchOutcome[] }): SearchOutcome {
  return { ...pages[0], results: pages.flatMap((batch) => batch.results) };
}
