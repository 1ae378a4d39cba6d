import type { City } from '../../domain/prayer/city';
import type { PrayerLocation } from '../../domain/prayer/prayerSettings';
import type { Clock } from '../ports/core';
import type { Locator, Position } from '../ports/prayer';

export const POSITION_TIMEOUT_MS = 20_000;

export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'timeout';

type LocationResult =
  { location: PrayerLocation; failure?: never } | { location?: never; failure: LocationFailure };

interface Dependencies {
  locator: Locator;
  clock: Clock;
  cities: { getNearestCity(lat: number, lon: number): Promise<City> };
}

/** Returns null when the phone fails to find a position or exceeds the timeout. */
function getPositionWithTimeout(locator: Locator): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    locator
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the phone's position and time zone, labelled with the nearest bundled city. */
export async function findCurrentLocation({ locator, clock, cities }: Dependencies): Promise<LocationResult> {
  // iOS reports the permission as denied while location services are off, so they are checked first.
  if (!(await locator.isServiceEnabled())) return { failure: 'disabled' };

  const permissionStatus = await locator.requestPermission();
  if (permissionStatus !== 'granted')
    return { failure: permissionStatus === 'blocked' ? 'blocked' : 'denied' };

  const position = await getPositionWithTimeout(locator);
  if (!position) return { failure: 'timeout' };

  const city = await cities.getNearestCity(position.lat, position.lon);
  return { location: { ...city.location, ...position, timezone: clock.getTimeZone() } };
}
