import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const TOP_MARGIN = 4;

interface CardScroll {
  scrollRef: RefObject<ScrollView | null>;
  recordCardOffset(index: number, offset: number): void;
  /** Does nothing for a negative `index`. */
  scrollToCard(index: number): void;
}

/** Scrolls a card to the top of a scroll view, and opens at `initialIndex` on that card's first layout. */
export function useCardScroll(initialIndex: number): CardScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<number, number>());
  const isMotionReduced = useReducedMotion();

  function scrollToCard(index: number, isAnimated = !isMotionReduced): void {
    const offset = offsets.current.get(index);
    if (offset === undefined) return;
    // The first card keeps whatever stands above it in view.
    scrollRef.current?.scrollTo({ y: index === 0 ? 0 : offset - TOP_MARGIN, animated: isAnimated });
  }

  function recordCardOffset(index: number, offset: number): void {
    const isFirstLayout = !offsets.current.has(index);
    offsets.current.set(index, offset);
    if (isFirstLayout && index === initialIndex) scrollToCard(index, false);
  }

  return { scrollRef, recordCardOffset, scrollToCard };
}
