import { useQuery } from '@tanstack/react-query';

import { useMedia } from '@/providers/DownloadProvider';
import { getMediaIssue, type MediaIssue } from '@/src/core/application/media/MediaError';
import type { Catalogue, Recording } from '@/src/core/domain/media/catalogue';
import { listReciters, type ListedReciter } from '@/src/core/domain/media/listReciters';
import { HOUR_MS } from '@/src/core/domain/time/civilDate';

import { useDownloads, useIsOffline } from './useDownloads';

/** While loading, `data` is undefined and `issue` is null. */
export interface MediaQuery<Data> {
  data: Data | undefined;
  issue: MediaIssue | null;
  refetch(): void;
}

/** Gives the cached catalogue at once and the server's when it arrives. `canFetch: false` sends no request. */
export function useCatalogue({ canFetch = true } = {}): MediaQuery<Catalogue> {
  const { catalogue } = useMedia();
  const isOffline = useIsOffline();
  const cached = useQuery({
    queryKey: ['catalogue', 'cached', isOffline],
    queryFn: () => catalogue.readCachedCatalogue(),
    staleTime: 0,
    placeholderData: (previous) => previous,
  });
  const fetched = useQuery({
    // A reconnection changes the key, which fetches again.
    queryKey: ['catalogue', 'fetched', isOffline],
    queryFn: () => catalogue.fetchCatalogue(),
    staleTime: HOUR_MS,
    enabled: canFetch,
  });
  const hasFailed = fetched.isError && !fetched.isFetching && !cached.isFetching;
  return {
    data: fetched.data ?? cached.data ?? undefined,
    issue: hasFailed ? getMediaIssue(fetched.error) : null,
    refetch: () => void fetched.refetch(),
  };
}

export function useReciters(): MediaQuery<ListedReciter[]> {
  const query = useCatalogue();
  const downloads = useDownloads();
  return { ...query, data: query.data && listReciters(query.data.reciters, downloads.values()) };
}

export function useRecordings({ id, manifest, surahCount }: ListedReciter): MediaQuery<Recording[]> {
  const { catalogue } = useMedia();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ['recordings', id, manifest?.md5, surahCount, isOffline],
    queryFn: () => catalogue.loadRecordings(id),
    placeholderData: (previous) => previous,
    // The client already returns one array for one manifest, and it holds thousands of timings.
    structuralSharing: false,
  });
  return {
    data: query.data,
    issue: query.isError && !query.isFetching ? getMediaIssue(query.error) : null,
    refetch: () => void query.refetch(),
  };
}
