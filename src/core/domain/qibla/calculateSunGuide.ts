import { getPosition } from 'suncalc';

import { getTurnAngle, normalizeBearing } from './angles';
import { calculateQibla, type Coordinates } from './calculateQibla';
import type { Instant } from '../time/civilDate';

/** Above this altitude, in degrees, a person's shadow is under 30 cm long and turns quickly. */
const MAX_USABLE_ALTITUDE = 80;

/** Bearings are in degrees clockwise from true north, and turns are positive to the right. */
interface SunGuide {
  status: 'usable' | 'belowHorizon' | 'nearZenith';
  sunAzimuth: number;
  shadowBearing: number;
  turnFromSun: number;
  turnFromShadow: number;
}

function getSunStatus(altitude: number): SunGuide['status'] {
  if (altitude <= 0) return 'belowHorizon';
  return altitude > MAX_USABLE_ALTITUDE ? 'nearZenith' : 'usable';
}

export function calculateSunGuide(coordinates: Coordinates, now: Instant): SunGuide {
  const { azimuth, altitude } = getPosition(new Date(now), coordinates.lat, coordinates.lon);
  const { bearing } = calculateQibla(coordinates);
  const shadowBearing = normalizeBearing(azimuth + 180);
  return {
    status: getSunStatus(altitude),
    sunAzimuth: azimuth,
    shadowBearing,
    turnFromSun: getTurnAngle(azimuth, bearing),
    turnFromShadow: getTurnAngle(shadowBearing, bearing),
  };
}
