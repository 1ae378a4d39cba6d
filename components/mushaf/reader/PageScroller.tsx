import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

const PAGES = Array.from({ length: PAGE_COUNT }, (_, index) => index + 1);
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 250 };

interface PageScrollerProps {
  page: number;
  onPageChange(page: number): void;
  renderPage(page: number): ReactNode;
}

/** The continuous mode. The current page is the one that covers half of the viewport. */
export function PageScroller({ page, onPageChange, renderPage }: PageScrollerProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const [initialPage] = useState(page);
  const visiblePage = useRef(page);

  useEffect(() => {
    if (page === visiblePage.current) return;
    const isAdjacent = Math.abs(page - visiblePage.current) === 1;
    visiblePage.current = page;
    void listRef.current?.scrollToIndex({ index: page - 1, animated: isAdjacent });
  }, [page]);

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<number>[] }): void {
    const viewablePages = viewableItems.map(({ item }) => item);
    if (viewablePages.length === 0 || viewablePages.includes(visiblePage.current)) return;
    visiblePage.current = viewablePages[0];
    onPageChange(viewablePages[0]);
  }

  return (
    <FlashList
      ref={listRef}
      testID="page-scroller"
      data={PAGES}
      keyExtractor={String}
      initialScrollIndex={initialPage - 1}
      drawDistance={600}
      showsVerticalScrollIndicator={false}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={handleViewableItemsChanged}
      renderItem={({ item }) => <>{renderPage(item)}</>}
    />
  );
}
