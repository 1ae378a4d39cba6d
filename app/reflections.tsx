import type { ReactNode } from 'react';

import { LibraryCard } from '@/components/library/LibraryCard';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { openReflection } from '@/hooks/library/reflectionLinks';
import { useDeleteReflection, useReflectionList } from '@/hooks/library/useReflections';
import { useLocale } from '@/providers/LanguageProvider';

export default function ReflectionsScreen(): ReactNode {
  const { t } = useLocale();
  const deleteReflection = useDeleteReflection();
  return (
    <LibraryScreen
      title={t('library.reflections')}
      query={useReflectionList()}
      formatCount={(count) => t('library.reflectionCount', { count })}
      emptyState={{
        icon: 'edit-3',
        title: t('library.noReflections'),
        message: t('library.noReflectionsHint'),
      }}
      renderEntry={({ record, ayah }) => (
        <LibraryCard
          id={record.id}
          ayah={ayah}
          savedAt={record.updatedAt}
          body={record.body}
          onPress={() => openReflection(record.id)}
          onDelete={() => deleteReflection(record)}
        />
      )}
    />
  );
}
