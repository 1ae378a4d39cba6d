import type { Translate } from '@/locales/getTranslate';
import type { QiblaTrackerState } from '@/src/core/application/qibla/QiblaTracker';
import { getTurnAngle } from '@/src/core/domain/qibla/angles';

/** Returns what the user should do next. The turn is rounded to a multiple of `stepDegrees`. */
export function describeGuidance(
  t: Translate,
  { heading, isTilted, isAligned }: QiblaTrackerState,
  bearing: number,
  stepDegrees = 1,
): string {
  if (isTilted) return t('qibla.guidance.holdFlat');
  if (heading === null) return t('qibla.guidance.waiting');
  if (isAligned) return t('qibla.guidance.aligned');

  const turn = getTurnAngle(heading, bearing);
  const degrees = Math.round(Math.abs(turn) / stepDegrees) * stepDegrees;
  return t(turn > 0 ? 'qibla.guidance.turnRight' : 'qibla.guidance.turnLeft', { degrees });
}
