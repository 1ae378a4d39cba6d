import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

const PAGES = Array.from({ length: PAGE_COUNT }, (_, index) => index + 1);

interface PageScrollerProps {
  page: number;
  onPageChange(page: number): void;
  renderPage(page: number): ReactNode;
}

/** The continuous mode. The current page is the one under the middle of the viewport. */
export function PageScroller({ page, onPageChange, renderPage }: PageScrollerProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const [initialPage] = useState(page);
  const visiblePage = useRef(page);
  // A programmatic scroll passes estimated offsets, which are not the user's position.
  const isSettled = useRef(false);

  useEffect(() => {
    if (page === visiblePage.current) return;
    const isAdjacent = Math.abs(page - visiblePage.current) === 1;
    visiblePage.current = page;
    isSettled.current = false;
    void listRef.current?.scrollToIndex({ index: page - 1, animated: isAdjacent }).then(() => {
      isSettled.current = true;
    });
  }, [page]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list || !isSettled.current) return;
    const middleY = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height / 2;
    let index = list.getFirstVisibleIndex();
    while ((list.getLayout(index + 1)?.y ?? Infinity) <= middleY) index += 1;
    if (index < 0 || PAGES[index] === visiblePage.current) return;
    visiblePage.current = PAGES[index];
    onPageChange(PAGES[index]);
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
      onLoad={() => {
        isSettled.current = true;
      }}
      onScroll={handleScroll}
      renderItem={({ item }) => <>{renderPage(item)}</>}
    />
  );
}
