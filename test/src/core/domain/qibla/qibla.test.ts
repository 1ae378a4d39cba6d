import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';

import { getTurnAngle, toRadians } from '@/src/core/domain/qibla/angles';
import { calculateQibla } from '@/src/core/domain/qibla/calculateQibla';
import { calculateSunGuide } from '@/src/core/domain/qibla/calculateSunGuide';
import {
  calculateDeclination,
  calculateMagneticHeading,
  calculateTilt,
  type Vector,
} from '@/src/core/domain/qibla/heading';
import { LONDON, NEW_YORK } from '@/test/support/prayerLocations';

const KAABA = { lat: 21.4225, lon: 39.8262 };

describe('calculateQibla', () => {
  it('agrees with the bearing of the adhan library', () => {
    fc.assert(
      fc.property(fc.integer({ min: -89, max: 89 }), fc.integer({ min: -180, max: 180 }), (lat, lon) => {
        const expected = Qibla(new Coordinates(lat, lon));
        expect(getTurnAngle(calculateQibla({ lat, lon }).bearing, expected)).toBeCloseTo(0, 1);
      }),
    );
  });

  it('measures 111.2 km for one degree along the meridian', () => {
    expect(calculateQibla({ ...KAABA, lat: KAABA.lat + 1 }).distanceKm).toBeCloseTo(111.2, 1);
  });

  it.each([
    [0, true],
    [0.02, false],
  ])('%d degrees north of the Kaaba has isAtKaaba %s', (offset, isAtKaaba) => {
    expect(calculateQibla({ ...KAABA, lat: KAABA.lat + offset }).isAtKaaba).toBe(isAtKaaba);
  });
});

describe('getTurnAngle', () => {
  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [-725, 5, 10],
  ])('turns from %d to %d by %d', (from, to, expected) => {
    expect(getTurnAngle(from, to)).toBe(expected);
  });
});

describe('calculateSunGuide', () => {
  const KAABA_TRANSIT = Date.parse('2027-05-28T09:18:00Z');

  it('points at the sun while it stands over the Kaaba', () => {
    const guide = calculateSunGuide(LONDON, KAABA_TRANSIT);
    expect(guide.status).toBe('usable');
    expect(guide.turnFromSun).toBeCloseTo(0, 0);
  });

  it('refuses a sun near the zenith', () => {
    expect(calculateSunGuide({ lat: 21.54, lon: 39.17 }, KAABA_TRANSIT).status).toBe('nearZenith');
  });

  it('refuses the sun at noon of a polar night', () => {
    expect(calculateSunGuide({ lat: 78.2, lon: 15.6 }, Date.parse('2027-01-10T11:00:00Z')).status).toBe(
      'belowHorizon',
    );
  });
});

describe('heading', () => {
  /** Expresses a vector given as north and up components in the axes of a phone whose top edge is raised. */
  function projectOnPhone(north: number, up: number, heading: number, pitch: number): Vector {
    const forward = north * Math.cos(toRadians(heading));
    return {
      x: -north * Math.sin(toRadians(heading)),
      y: forward * Math.cos(toRadians(pitch)) + up * Math.sin(toRadians(pitch)),
      z: up * Math.cos(toRadians(pitch)) - forward * Math.sin(toRadians(pitch)),
    };
  }

  it('has a declination of -12.5 in New York in January 2027', () => {
    expect(calculateDeclination(NEW_YORK, Date.parse('2027-01-10T12:00:00Z'))).toBeCloseTo(-12.5, 0);
  });

  it('recovers the heading of a tilted phone from a dipping field', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -40, max: 40 }), (heading, pitch) => {
        const measured = calculateMagneticHeading(
          projectOnPhone(20, -45, heading, pitch),
          projectOnPhone(0, 1.1, heading, pitch),
        );
        expect(getTurnAngle(measured, heading)).toBeCloseTo(0);
      }),
    );
  });

  it.each([0, 30, 90])('measures a tilt of %d degrees', (pitch) => {
    expect(calculateTilt(projectOnPhone(0, 1, 0, pitch))).toBeCloseTo(pitch);
  });
});
