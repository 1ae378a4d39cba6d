import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { HEADING_INTERVAL_MS, type QiblaTracker } from '@/src/core/application/qibla/QiblaTracker';

/** Longer than one step of the filter, so that the dial is still moving when the next arrives. */
const TIMING = { duration: 2 * HEADING_INTERVAL_MS, easing: Easing.linear };

/** Follows the tracker's heading on the UI thread, with no React render. */
export function useAnimatedHeading(tracker: QiblaTracker): SharedValue<number> {
  const animatedHeading = useSharedValue(0);
  useEffect(() => {
    let previousHeading: number | null = null;
    function followHeading(): void {
      const { heading } = tracker.getState();
      if (heading !== null && heading !== previousHeading) {
        animatedHeading.set(previousHeading === null ? heading : withTiming(heading, TIMING));
      }
      previousHeading = heading;
    }
    followHeading();
    return tracker.subscribe(followHeading);
  }, [tracker, animatedHeading]);
  return animatedHeading;
}
