import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { DailySection, Dhikr, HisnChapter, SectionKey } from '@/src/core/domain/adhkar/hisn';
import type { SearchableDhikr } from '@/src/core/domain/adhkar/searchHisn';

const QUERY_ROOT = 'hisn';

export function useChapters(): UseQueryResult<HisnChapter[]> {
  const { hisn } = useServices().repositories;
  return useQuery({
    queryKey: [QUERY_ROOT, 'chapters'],
    queryFn: () => hisn.listChapters(),
    staleTime: 'static',
  });
}

export function useSectionAdhkar(section: SectionKey): UseQueryResult<Dhikr[]> {
  const { hisn } = useServices().repositories;
  return useQuery({
    queryKey: [QUERY_ROOT, 'section', section],
    queryFn: () => hisn.listSectionAdhkar(section),
    staleTime: 'static',
  });
}

export function useDhikrCount(section: DailySection): number | undefined {
  const { hisn } = useServices().repositories;
  return useQuery({
    queryKey: [QUERY_ROOT, 'count', section],
    queryFn: () => hisn.countSectionAdhkar(section),
    staleTime: 'static',
  }).data;
}

/** Keeps the previous list while `ids` changes, so that a removed favourite does not blank the others. */
export function useAdhkar(ids: readonly string[] | undefined): UseQueryResult<Dhikr[]> {
  const { hisn } = useServices().repositories;
  return useQuery({
    queryKey: [QUERY_ROOT, 'adhkar', ids],
    queryFn: () => hisn.listAdhkar(ids ?? []),
    enabled: ids !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}

export function useSearchableAdhkar(): UseQueryResult<SearchableDhikr[]> {
  const { hisn } = useServices().repositories;
  return useQuery({
    queryKey: [QUERY_ROOT, 'searchable'],
    queryFn: () => hisn.listSearchableAdhkar(),
    staleTime: 'static',
  });
}

/** The title of a numbered chapter is empty until the chapters have loaded. */
export function useSectionTitle(section: SectionKey): string {
  const { t, language } = useLocale();
  const { data: chapters } = useChapters();
  if (typeof section !== 'number') return t(`adhkar.daily.${section}.title`);
  return chapters?.[section - 1][language === 'ar' ? 'titleArabic' : 'titleEnglish'] ?? '';
}
