import type { ReactNode } from 'react';

import { LibraryCard } from '@/components/library/LibraryCard';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { useBookmarkList, useDeleteBookmark } from '@/hooks/library/useBookmarks';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';

export default function BookmarksScreen(): ReactNode {
  const { t } = useLocale();
  const deleteBookmark = useDeleteBookmark();
  return (
    <LibraryScreen
      title={t('library.bookmarks')}
      query={useBookmarkList()}
      formatCount={(count) => t('library.bookmarkCount', { count })}
      emptyState={{
        icon: 'bookmark',
        title: t('library.noBookmarks'),
        message: t('library.noBookmarksHint'),
      }}
      renderEntry={({ record, ayah }) => (
        <LibraryCard
          id={record.id}
          ayah={ayah}
          savedAt={record.createdAt}
          onPress={() => openAyah(record)}
          onDelete={() => deleteBookmark(record)}
        />
      )}
    />
  );
}
