import type { ReactNode } from 'react';

import type { AyahRowProps } from '@/components/mushaf/AyahSheet';
import { ActionRow } from '@/components/ui/rows';
import { openNewReflection, openReflection } from '@/hooks/library/reflectionLinks';
import { useAddBookmark, useBookmark, useDeleteBookmark } from '@/hooks/library/useBookmarks';
import { useLatestReflection } from '@/hooks/library/useReflections';
import { useLocale } from '@/providers/LanguageProvider';
import { getAyahPage } from '@/src/core/domain/quran/quranIndex';

import { RibbonPicker } from './RibbonPicker';

export function LibraryAyahRows({ reference, onClose }: AyahRowProps): ReactNode {
  const { t } = useLocale();
  const { data: bookmark } = useBookmark(reference);
  const { data: reflection } = useLatestReflection(reference);
  const addBookmark = useAddBookmark();
  const deleteBookmark = useDeleteBookmark();

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <>
      <RibbonPicker page={getAyahPage(reference)} onPlace={onClose} />
      <ActionRow
        icon={bookmark ? 'mc:bookmark' : 'bookmark'}
        label={t(bookmark ? 'library.removeBookmark' : 'library.addBookmark')}
        onPress={() => closeAndRun(() => (bookmark ? deleteBookmark(bookmark) : addBookmark(reference)))}
      />
      {reflection && (
        <ActionRow
          icon="file-text"
          label={t('library.editReflection')}
          onPress={() => closeAndRun(() => openReflection(reflection.id))}
        />
      )}
      <ActionRow
        icon="edit-3"
        label={t('library.addReflection')}
        onPress={() => closeAndRun(() => openNewReflection(reference))}
      />
    </>
  );
}
