import { createStarPath } from '@/src/core/domain/ornament/createStarPath';

/** The app's mark in a 100 by 100 box: an open Mushaf on a stand inside the eight-point star. */
export const LOGO_PATHS = {
  outerStar: createStarPath(50, 50, 48),
  innerStar: createStarPath(50, 50, 42),
  pages:
    'M48.6 40.5C43 35.6 36 34.2 29.5 35.2V54C36 53 43 54.600 48.6 59.400ZM51.4 40.5C57 35.6 64 34.2 70.5 35.2V54C64 53 57 54.600 51.4 59.400Z',
  stand: 'M33 58.500L62 70M67 58.500L38 70',
};
