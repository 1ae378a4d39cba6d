import { getTurnAngle, toRadians } from '@/src/core/domain/qibla/angles';

/** Every layer of the dial draws in this square, with the origin in its centre. */
export const DIAL_EXTENT = 360;
export const DIAL_VIEW_BOX = '-180 -180 360 360';
export const FACE_RADIUS = 146;

/** Returns the point at `radius` from the centre and `degrees` clockwise from the top. */
export function getDialPoint(degrees: number, radius: number): { x: number; y: number } {
  'worklet';
  const radians = toRadians(degrees);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns radial lines at every multiple of `stepDegrees`, as one path. */
export function createRayPath(stepDegrees: number, innerRadius: number, outerRadius: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const start = getDialPoint(index * stepDegrees, innerRadius);
    const end = getDialPoint(index * stepDegrees, outerRadius);
    return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
  }).join('');
}

/** Returns the sector from the top of the dial to the Qibla, the short way round. */
export function createTurnSectorPath(heading: number, bearing: number): string {
  'worklet';
  const turn = getTurnAngle(heading, bearing);
  const { x, y } = getDialPoint(turn, FACE_RADIUS);
  return `M0 0V${-FACE_RADIUS}A${FACE_RADIUS} ${FACE_RADIUS} 0 0 ${turn > 0 ? 1 : 0} ${x.toFixed(2)} ${y.toFixed(2)}Z`;
}
