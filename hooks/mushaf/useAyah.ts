import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { Ayah, AyahReference } from '@/src/core/domain/quran/types';

export function useAyah({ surah, ayah }: AyahReference): UseQueryResult<Ayah> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: ['ayah', surah, ayah],
    staleTime: 'static',
    queryFn: () => repositories.quran.getAyah({ surah, ayah }),
  });
}
