import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Reflection } from '@/src/core/domain/library/reflection';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { useLibraryList, type LibraryListQuery } from './useLibraryList';
import { useUndoableDelete, type DeleteRecord } from './useUndoableDelete';

export const REFLECTIONS_QUERY_ROOT = 'reflections';

export function useReflectionList(): LibraryListQuery<Reflection> {
  return useLibraryList(REFLECTIONS_QUERY_ROOT, useServices().repositories.reflections);
}

export function useLatestReflection({ surah, ayah }: AyahReference): UseQueryResult<Reflection | null> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [REFLECTIONS_QUERY_ROOT, surah, ayah],
    gcTime: 0,
    queryFn: () => repositories.reflections.findLatestReflection({ surah, ayah }),
  });
}

export function useDeleteReflection(): DeleteRecord<Reflection> {
  const { t, formatter } = useLocale();
  const { reflections } = useServices().repositories;
  return useUndoableDelete<Reflection>({
    queryRoot: REFLECTIONS_QUERY_ROOT,
    deleteRecord: ({ id }) => reflections.deleteReflection(id),
    restoreRecord: (reflection) => reflections.saveReflection(reflection),
    getMessage: (reflection) => t('library.reflectionDeleted', { ayah: formatter.formatAyah(reflection) }),
  });
}
