import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { usePreference, useServices } from '@/providers/ServicesProvider';
import {
  LIBRARY_BATCH_SIZE,
  listLibraryEntries,
  type LibraryBatch,
  type RecordSource,
} from '@/src/core/application/library/listLibraryEntries';
import type { AyahReference } from '@/src/core/domain/quran/types';

export interface LibraryListQuery<LibraryRecord> {
  /** The leading entries that have been loaded so far. */
  data: LibraryBatch<LibraryRecord> | undefined;
  isError: boolean;
  refetch(): unknown;
  loadMore(): void;
}

function mergeBatches<LibraryRecord>({
  pages,
}: {
  pages: LibraryBatch<LibraryRecord>[];
}): LibraryBatch<LibraryRecord> {
  return { totalCount: pages[0].totalCount, entries: pages.flatMap((batch) => batch.entries) };
}

/** Lists `source` in the user's chosen order, one batch at a time. */
export function useLibraryList<LibraryRecord extends AyahReference>(
  queryRoot: string,
  source: RecordSource<LibraryRecord>,
): LibraryListQuery<LibraryRecord> {
  const { repositories } = useServices();
  const sort = usePreference('librarySort');
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [queryRoot, 'list', sort],
    // A reopened list starts from one batch, not from every batch that an earlier visit scrolled through.
    gcTime: 0,
    placeholderData: keepPreviousData,
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) =>
      listLibraryEntries(source, repositories.quran, { sort, offset, limit: LIBRARY_BATCH_SIZE }),
    getNextPageParam: ({ totalCount }, _batches, offset) =>
      offset + LIBRARY_BATCH_SIZE < totalCount ? offset + LIBRARY_BATCH_SIZE : undefined,
    select: mergeBatches<LibraryRecord>,
  });

  function loadMore(): void {
    // Cancelling the refresh that follows a delete would leave the deleted row on screen.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, loadMore };
}
