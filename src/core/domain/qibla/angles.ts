// The dial calls the functions marked 'worklet' on the UI thread.

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `degrees` from 0 up to 360. */
export function normalizeBearing(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shorter turn from one bearing to another: from -180 up to 180 degrees, positive to the right. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  'worklet';
  return normalizeBearing(toBearing - fromBearing + 180) - 180;
}
