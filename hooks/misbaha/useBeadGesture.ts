import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { StrandMotion } from '@/src/core/application/misbaha/StrandMotion';
import { getDragProgress, isReleaseCounted } from '@/src/core/domain/misbaha/beadDrag';
import type { Stage } from '@/src/core/domain/misbaha/layoutStrand';

/** A tap may slip this far, in points, and still count. */
const DRAG_THRESHOLD = 12;

/** One tap or one drag moves one bead. The callbacks run on the JS thread, where three draws. */
export function useBeadGesture(
  motion: StrandMotion,
  stage: Stage | null,
  countBead: () => void,
): ComposedGesture {
  const getHeldProgress = (): number | null => motion.input.getState().dragProgress;

  const drag = Gesture.Pan()
    .withTestId('bead-drag')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onStart(() => motion.setDragProgress(0))
    .onUpdate((event) => {
      // Counting releases the bead, so the rest of a long drag moves nothing.
      if (!stage || getHeldProgress() === null) return;
      const progress = getDragProgress(event, stage.gapLengthPoints);
      if (progress === 1) countBead();
      else motion.setDragProgress(progress);
    })
    .onEnd((event, isCompleted) => {
      const progress = getHeldProgress();
      if (progress === null) return;
      if (isCompleted && isReleaseCounted(progress, event)) countBead();
      else motion.setDragProgress(null);
    });

  const tap = Gesture.Tap().withTestId('bead-tap').runOnJS(true).onStart(countBead);

  return Gesture.Race(drag, tap);
}
