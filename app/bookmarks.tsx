import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

export default function BookmarksScreen(): ReactNode {
  const { t, formatter } = useLocale();
  const { repositories } = useServices();
  const query = useQuery({ queryKey: ['bookmarks'], queryFn: () => repositories.bookmarks.listBookmarks() });
  return (
    <Screen>
      <StackHeader title={t('library.bookmarks')} />
      <QueryView query={query}>
        {(bookmarks) =>
          bookmarks.length === 0 ? (
            <EmptyState
              icon="bookmark"
              title={t('library.noBookmarks')}
              message={t('library.noBookmarksHint')}
              action={{ label: t('library.openMushaf'), onPress: () => router.dismissTo('/mushaf') }}
            />
          ) : (
            <ScreenList
              data={bookmarks}
              renderItem={({ item }) => (
                <ListRow title={formatter.formatAyah(item)} onPress={() => openAyah(item)} />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
