import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { PAGE_FONT_ASSETS } from '@/assets/generated/pageFonts';
import { useServices } from '@/providers/ServicesProvider';
import type { PageContent } from '@/src/core/domain/mushaf/types';

/** The basmalah above a surah is drawn with the glyphs of this page. */
export const BASMALAH_PAGE = 1;

export function getPageFontFamily(page: number): string {
  return `MushafPage${page}`;
}

function loadPageFont(page: number): Promise<void> {
  return loadAsync(getPageFontFamily(page), PAGE_FONT_ASSETS[page - 1]());
}

/** Yields a page only once its own font has loaded, because any other font draws other words for its codes. */
export function usePageContent(page: number): UseQueryResult<PageContent> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: ['page', page],
    staleTime: 'static',
    gcTime: 10_000,
    queryFn: async () => {
      const [content] = await Promise.all([
        repositories.quran.getPage(page),
        loadPageFont(page),
        loadPageFont(BASMALAH_PAGE),
      ]);
      return content;
    },
  });
}
