import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Bookmark } from '@/src/core/domain/library/bookmark';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { useLibraryList, type LibraryListQuery } from './useLibraryList';
import { useUndoableDelete, type DeleteRecord } from './useUndoableDelete';

const QUERY_ROOT = 'bookmarks';

export function useBookmarkList(): LibraryListQuery<Bookmark> {
  return useLibraryList(QUERY_ROOT, useServices().repositories.bookmarks);
}

export function useBookmark({ surah, ayah }: AyahReference): UseQueryResult<Bookmark | null> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [QUERY_ROOT, surah, ayah],
    // A cached answer from an earlier sheet would offer the wrong action until it had refreshed.
    gcTime: 0,
    queryFn: () => repositories.bookmarks.findBookmark({ surah, ayah }),
  });
}

export function useAddBookmark(): (reference: AyahReference) => void {
  const { t, formatter } = useLocale();
  const { showToast } = useFeedback();
  const { repositories, clock, createId } = useServices();
  return useWriteMutation([QUERY_ROOT], async ({ surah, ayah }: AyahReference) => {
    await repositories.bookmarks.addBookmark({ id: createId(), surah, ayah, createdAt: clock.getTime() });
    showToast({ message: t('library.bookmarkAdded', { ayah: formatter.formatAyah({ surah, ayah }) }) });
  }).mutate;
}

export function useDeleteBookmark(): DeleteRecord<Bookmark> {
  const { t, formatter } = useLocale();
  const { bookmarks } = useServices().repositories;
  return useUndoableDelete<Bookmark>({
    queryRoot: QUERY_ROOT,
    deleteRecord: ({ id }) => bookmarks.deleteBookmark(id),
    restoreRecord: (bookmark) => bookmarks.addBookmark(bookmark),
    getMessage: (bookmark) => t('library.bookmarkDeleted', { ayah: formatter.formatAyah(bookmark) }),
  });
}
