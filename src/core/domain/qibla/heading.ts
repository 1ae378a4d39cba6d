import { magvar } from 'magvar';

import { normalizeBearing, toDegrees } from './angles';
import type { Coordinates } from './calculateQibla';
import type { Instant } from '../time/civilDate';

/** `good` is 20 degrees or better. */
export type HeadingAccuracy = 'good' | 'low' | 'unknown';

/** The direction of the phone's top edge, in degrees clockwise from north. */
export interface HeadingReading {
  magneticHeading: number;
  /** Null when the OS has no position from which to derive it. */
  trueHeading: number | null;
  accuracy: HeadingAccuracy;
}

/** In the phone's axes: x to the right edge, y to the top edge and z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Returns the angle from true north to magnetic north, in degrees, positive to the east. */
export function calculateDeclination({ lat, lon }: Coordinates, now: Instant): number {
  return magvar(lat, lon, 0, new Date(now));
}

/** Returns the angle between the screen and the horizontal, in degrees. `up` opposes gravity. */
export function calculateTilt(up: Vector): number {
  return toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z));
}

function calculateCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** Returns the heading from the magnetic field, corrected for tilt. Neither vector needs unit length. */
export function calculateMagneticHeading(field: Vector, up: Vector): number {
  const east = calculateCrossProduct(field, up);
  const north = calculateCrossProduct(up, east);
  return normalizeBearing(toDegrees(Math.atan2(east.y * Math.hypot(up.x, up.y, up.z), north.y)));
}
