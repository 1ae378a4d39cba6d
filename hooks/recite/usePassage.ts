import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { AyahRange } from '@/src/core/domain/quran/types';
import { Passage } from '@/src/core/domain/recitation/Passage';

export function usePassage(range: AyahRange): UseQueryResult<Passage> {
  const { repositories } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['passage', range],
    staleTime: 'static',
    gcTime: 10_000,
    queryFn: async () => {
      const [ayahs, vocabulary] = await Promise.all([
        repositories.quran.listAyahsInRange(range),
        queryClient.fetchQuery({
          queryKey: ['vocabulary'],
          staleTime: 'static',
          queryFn: () => repositories.recitationIndex.getVocabulary(),
        }),
      ]);
      return new Passage(ayahs, vocabulary);
    },
  });
}
