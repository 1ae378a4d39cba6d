import type { BufferGeometry } from 'three';

import type { BeadShape } from '@/src/core/domain/misbaha/beadStyles';

import { THREE } from './three';

const CORD_RADIUS = 0.065;

/** The radius and the height of one ring of a revolved solid. A profile lists its rings from the bottom up. */
type Ring = [radius: number, y: number];

interface RevolutionOptions {
  segmentCount: number;
  ribCount?: number;
  ribDepth?: number;
  isFaceted?: boolean;
}

/** Revolves `profile` around the y axis. Unlike `LatheGeometry`, it can carve ribs and cut facets. */
function revolveProfile(
  profile: Ring[],
  { segmentCount, ribCount = 0, ribDepth = 0, isFaceted = false }: RevolutionOptions,
): BufferGeometry {
  const positions: number[] = [];
  const indices: number[] = [];
  profile.forEach(([radius, y], ringIndex) => {
    for (let segment = 0; segment < segmentCount; segment += 1) {
      // Turning each ring by half a segment cuts triangular facets.
      const angle = (2 * Math.PI * (segment + (isFaceted ? ringIndex / 2 : 0))) / segmentCount;
      const carvedRadius = radius * (1 - ribDepth * (1 - Math.abs(Math.sin((angle * ribCount) / 2))));
      positions.push(carvedRadius * Math.sin(angle), y, carvedRadius * Math.cos(angle));
      if (ringIndex === 0) continue;

      const current = ringIndex * segmentCount + segment;
      const next = ringIndex * segmentCount + ((segment + 1) % segmentCount);
      indices.push(current - segmentCount, next - segmentCount, current, next - segmentCount, next, current);
    }
  });

  const indexed = new THREE.BufferGeometry().setIndex(indices);
  indexed.setAttribute('position', new THREE.Float32BufferAttribute(positions, 3));
  const geometry = isFaceted ? indexed.toNonIndexed() : indexed;
  geometry.computeVertexNormals();
  return geometry;
}

function smoothProfile(controlRings: Ring[], ringCount: number): Ring[] {
  const spline = new THREE.SplineCurve(controlRings.map(([radius, y]) => new THREE.Vector2(radius, y)));
  return spline.getPoints(ringCount - 1).map(({ x, y }) => [x, y]);
}

export function createBeadGeometry({ halfLength, exponent, ribCount, isFaceted }: BeadShape): BufferGeometry {
  const ringCount = isFaceted ? 8 : 23;
  const profile = Array.from({ length: ringCount }, (_, ringIndex): Ring => {
    const latitude = Math.PI * (ringIndex / (ringCount - 1) - 0.5);
    const cosine = Math.cos(latitude);
    const sine = Math.sin(latitude);
    const distance = (Math.abs(cosine) ** exponent + Math.abs(sine) ** exponent) ** (-1 / exponent);
    // The ends are drilled for the cord.
    return [Math.max(cosine * distance, CORD_RADIUS), sine * distance * halfLength];
  });
  if (isFaceted) return revolveProfile(profile, { segmentCount: 12, isFaceted });
  if (ribCount) return revolveProfile(profile, { segmentCount: ribCount * 8, ribCount, ribDepth: 0.13 });
  return revolveProfile(profile, { segmentCount: 32 });
}

export function createSeparatorGeometry(): BufferGeometry {
  const rings: Ring[] = [
    [0.05, -0.31],
    [0.4, -0.29],
    [0.43, -0.19],
    [0.62, -0.1],
    [0.62, 0.1],
    [0.43, 0.19],
    [0.4, 0.29],
    [0.05, 0.31],
  ];
  return revolveProfile(smoothProfile(rings, 22), { segmentCount: 24 });
}

// The next three hang from the origin, which is the centre of a separator.

/** The long bead that closes the loop. */
export function createImamGeometry(): BufferGeometry {
  const rings: Ring[] = [
    [0.05, -2.58],
    [0.3, -2.5],
    [0.22, -2.3],
    [0.42, -2.03],
    [0.5, -1.65],
    [0.33, -1.18],
    [0.2, -0.93],
    [0.27, -0.76],
    [0.1, -0.5],
  ];
  return revolveProfile(smoothProfile(rings, 33), { segmentCount: 24 });
}

export function createTasselCapGeometry(): BufferGeometry {
  const rings: Ring[] = [
    [0.3, -3.24],
    [0.43, -3.19],
    [0.39, -3.08],
    [0.36, -2.88],
    [0.14, -2.71],
    [0.16, -2.62],
    [0.05, -2.54],
  ];
  return revolveProfile(smoothProfile(rings, 19), { segmentCount: 24 });
}

export function createTasselGeometry(): BufferGeometry {
  const rings: Ring[] = [
    [0.02, -5.28],
    [0.5, -5.24],
    [0.74, -5.13],
    [0.7, -4.75],
    [0.58, -3.98],
    [0.44, -3.43],
    [0.3, -3.13],
  ];
  return revolveProfile(smoothProfile(rings, 13), { segmentCount: 88, ribCount: 22, ribDepth: 0.14 });
}

export function createCordGeometry(points: { x: number; y: number }[]): BufferGeometry {
  const curve = new THREE.CatmullRomCurve3(points.map(({ x, y }) => new THREE.Vector3(x, y, 0)));
  return new THREE.TubeGeometry(curve, 32, CORD_RADIUS, 6);
}
