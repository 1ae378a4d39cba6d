import { normalizeBearing, toDegrees, toRadians } from './angles';

export interface Coordinates {
  lat: number;
  lon: number;
}

const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };
const EARTH_RADIUS_KM = 6371.0088;
/**
 * Closer than this, the error of a saved location is a large part of the distance. It includes the centre of
 * Makkah in the city list, whose bearing would be wrong for most of the city.
 */
const KAABA_VICINITY_KM = 1;

interface Qibla {
  /** The initial great-circle bearing, in degrees clockwise from true north. */
  bearing: number;
  distanceKm: number;
  isAtKaaba: boolean;
}

export function calculateQibla({ lat, lon }: Coordinates): Qibla {
  const latitude = toRadians(lat);
  const kaabaLatitude = toRadians(KAABA.lat);
  const longitudeDifference = toRadians(KAABA.lon - lon);

  // The Kaaba's position on the unit sphere, in the observer's east, north and up axes.
  const meridianComponent = Math.cos(kaabaLatitude) * Math.cos(longitudeDifference);
  const east = Math.cos(kaabaLatitude) * Math.sin(longitudeDifference);
  const north = Math.cos(latitude) * Math.sin(kaabaLatitude) - Math.sin(latitude) * meridianComponent;
  const up = Math.sin(latitude) * Math.sin(kaabaLatitude) + Math.cos(latitude) * meridianComponent;

  const distanceKm = EARTH_RADIUS_KM * Math.atan2(Math.hypot(east, north), up);
  return {
    bearing: normalizeBearing(toDegrees(Math.atan2(east, north))),
    distanceKm,
    isAtKaaba: distanceKm < KAABA_VICINITY_KM,
  };
}
