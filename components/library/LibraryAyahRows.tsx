import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { AyahRowProps } from '@/components/mushaf/AyahSheet';
import { ActionRow } from '@/components/ui/rows';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

export function LibraryAyahRows({ reference, onClose }: AyahRowProps): ReactNode {
  const { t } = useLocale();
  const { repositories, clock, createId } = useServices();
  const { data: bookmark } = useQuery({
    queryKey: ['bookmarks', reference],
    queryFn: () => repositories.bookmarks.findBookmark(reference),
  });
  const toggle = useWriteMutation(['bookmarks'], () =>
    bookmark
      ? repositories.bookmarks.deleteBookmark(bookmark.id)
      : repositories.bookmarks.addBookmark({ ...reference, id: createId(), createdAt: clock.getTime() }),
  );
  return (
    <ActionRow
      icon="bookmark"
      label={t(bookmark ? 'library.removeBookmark' : 'library.addBookmark')}
      onPress={() => toggle.mutate(undefined, { onSuccess: onClose })}
    />
  );
}
