import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_TURN_DURATION_MS, SPRINGS } from '@/components/ui/motion';
import { useLocale } from '@/providers/LanguageProvider';
import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

/** A release counts as if the finger had kept its speed for this long. */
const FLICK_PROJECTION_SECONDS = 0.3;
const MAX_OVERSCROLL_PAGES = 0.08;

interface PagePagerProps {
  page: number;
  width: number;
  /** Without it, pages turn only when `page` changes. */
  onPageChange?(page: number): void;
  renderPage(page: number): ReactNode;
}

function PageSlot({
  page,
  position,
  width,
  isCurrent,
  children,
}: PropsWithChildren<{
  page: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
}>): ReactNode {
  const { direction } = useLocale();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - page) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, { direction }, slideStyle]}>
      {children}
    </Animated.View>
  );
}

/** Mounts a page and its two neighbours. The next page lies to the left in both languages. */
export function PagePager({ page, width, onPageChange, renderPage }: PagePagerProps): ReactNode {
  const position = useSharedValue(page);
  const targetPage = useSharedValue(page);
  const dragStartPosition = useSharedValue(page);

  // A page that arrives by a swipe is already the target. Any other slides in when adjacent, or else replaces.
  useEffect(() => {
    const distance = Math.abs(page - targetPage.get());
    if (distance === 0) return;
    targetPage.set(page);
    position.set(distance === 1 ? withSpring(page, SPRINGS.pageTurn) : page);
  }, [page, position, targetPage]);

  // Creating a page's 150 native views would stall the slide, so the new neighbour waits until it has ended.
  const [settledPage, setSettledPage] = useState(page);
  if (Math.abs(page - settledPage) > 1) setSettledPage(page);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPage(page), PAGE_TURN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [page]);

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(onPageChange !== undefined)
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onStart(() => {
      dragStartPosition.set(position.get());
      scheduleOnRN(setSettledPage, targetPage.get());
    })
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(
          dragStartPosition.get() + translationX / width,
          1 - MAX_OVERSCROLL_PAGES,
          PAGE_COUNT + MAX_OVERSCROLL_PAGES,
        ),
      );
    })
    .onEnd(({ translationX, velocityX }) => {
      const step = clamp(Math.round((translationX + velocityX * FLICK_PROJECTION_SECONDS) / width), -1, 1);
      const nextPage = clamp(targetPage.get() + step, 1, PAGE_COUNT);
      targetPage.set(nextPage);
      position.set(withSpring(nextPage, { ...SPRINGS.pageTurn, velocity: velocityX / width }));
      if (onPageChange) scheduleOnRN(onPageChange, nextPage);
    });

  const mountedPages = [settledPage - 1, settledPage, settledPage + 1].filter(
    (candidate) => candidate >= 1 && candidate <= PAGE_COUNT,
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden', direction: 'ltr' }}>
        {mountedPages.map((mountedPage) => (
          <PageSlot
            key={mountedPage}
            page={mountedPage}
            position={position}
            width={width}
            isCurrent={mountedPage === page}
          >
            {renderPage(mountedPage)}
          </PageSlot>
        ))}
      </View>
    </GestureDetector>
  );
}
