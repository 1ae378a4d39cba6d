import { useEffect, useState } from 'react';

import { useStore } from '@/providers/useStore';
import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';

/** Long enough to see the last word of a page, and to mark it, before the page turns. */
const PAGE_TURN_DELAY_MS = 1200;

/** Returns the page to show: that of the next hidden word, shortly after the page before it is complete. */
export function useRecitedPage({ passage, progress }: RecitationTracker): number {
  const getPage = (position: number): number =>
    passage.getAyah(Math.min(Math.max(position, 0), passage.words.length - 1)).page;
  const revealedPage = useStore(progress, ({ revealedCount }) => getPage(revealedCount - 1));
  const cursorPage = useStore(progress, ({ revealedCount }) => getPage(revealedCount));
  const [delayedCursorPage, setDelayedCursorPage] = useState(cursorPage);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedCursorPage(cursorPage), PAGE_TURN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cursorPage]);

  return Math.max(revealedPage, delayedCursorPage);
}
