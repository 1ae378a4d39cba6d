import type { WithSpringConfig } from 'react-native-reanimated';

export const PAGE_TURN_DURATION_MS = 380;

function createSpring(durationMs: number): WithSpringConfig {
  // Reanimated's `duration` is perceptual: the spring comes to rest after 1.5 times as long.
  return { duration: durationMs / 1.5, dampingRatio: 1, overshootClamping: true };
}

/** Springs with no overshoot. Reanimated skips them when the phone asks for reduced motion. */
export const SPRINGS = {
  sheet: { open: createSpring(240), close: createSpring(160) },
  dialog: { open: createSpring(200), close: createSpring(140) },
  pageTurn: createSpring(PAGE_TURN_DURATION_MS),
};
