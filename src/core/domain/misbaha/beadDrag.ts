const COMMIT_PROGRESS = 0.5;
const FLICK_SPEED_POINTS_PER_S = 500;

/** A thumb pulls a bead to the left or toward the palm, so only those screen directions count. */
function getPullLength(x: number, y: number): number {
  return Math.hypot(Math.min(x, 0), Math.max(y, 0));
}

/** Returns the part of the gap, from 0 to 1, that a drag has moved the bead across. */
export function getDragProgress(
  { translationX, translationY }: { translationX: number; translationY: number },
  gapLengthPoints: number,
): number {
  return Math.min(getPullLength(translationX, translationY) / gapLengthPoints, 1);
}

/** A bead released past the middle, or flicked, completes its crossing. Any other springs back. */
export function isReleaseCounted(
  progress: number,
  { velocityX, velocityY }: { velocityX: number; velocityY: number },
): boolean {
  return progress >= COMMIT_PROGRESS || getPullLength(velocityX, velocityY) >= FLICK_SPEED_POINTS_PER_S;
}
