// Lengths are in bead radii unless a name says points. The y axis points up.

const BEADS_PER_SECTION = 11;
const BEADS_PER_LOOP = 33;
const GAP_LENGTH = 2.7;
const SEPARATOR_LENGTH = 0.62;

/** The proportions of the stage on a phone. A wider stage flattens the arc, so that it keeps its height. */
const REFERENCE = { halfWidth: 6.5, height: 9.8, gapAngle: 0.4, arcRadius: 19 };
const MAX_HALF_WIDTH = 12;
const GAP_HEIGHT = 2.1;

export interface Stage {
  beadRadiusPoints: number;
  /** The distance that a bead travels under the thumb. */
  gapLengthPoints: number;
  /** The length of cord on each side of the gap that reaches beyond the edge of the stage. */
  cordHalfLength: number;
  gapAngle: number;
  arcRadius: number;
}

interface CordPoint {
  x: number;
  y: number;
  /** The slope of the cord, in radians. */
  angle: number;
}

export interface StrandPose {
  /** The number of beads that have crossed the gap. Its fraction is the progress of the bead in the gap. */
  position: number;
  /** The index of the bead that the view holds at the gap. It follows `position`. */
  scroll: number;
}

interface PlacedBead extends CordPoint {
  /** From 0 to 32. It gives each bead its own markings. */
  loopIndex: number;
  /** The rotation around the cord, in radians. */
  roll: number;
}

interface StrandLayout {
  beads: PlacedBead[];
  separators: CordPoint[];
  /** The separator from which the tassel hangs, while it is on the stage. */
  tassel: CordPoint | null;
}

export function measureStage({ width, height }: { width: number; height: number }): Stage {
  const fittedRadius = Math.min(width / (2 * REFERENCE.halfWidth), height / REFERENCE.height);
  const beadRadiusPoints = Math.max(fittedRadius, width / (2 * MAX_HALF_WIDTH));
  const halfWidth = width / 2 / beadRadiusPoints;
  const stretch = halfWidth / REFERENCE.halfWidth;
  return {
    beadRadiusPoints,
    gapLengthPoints: GAP_LENGTH * beadRadiusPoints,
    cordHalfLength: halfWidth + 3.6,
    gapAngle: REFERENCE.gapAngle / stretch,
    arcRadius: REFERENCE.arcRadius * stretch ** 2,
  };
}

/** `distance` is measured along the cord from the middle of the gap, and is positive on the uncounted side. */
export function getCordPoint({ gapAngle, arcRadius }: Stage, distance: number): CordPoint {
  const angle = gapAngle - distance / arcRadius;
  return {
    x: arcRadius * (Math.sin(gapAngle) - Math.sin(angle)),
    y: arcRadius * (Math.cos(angle) - Math.cos(gapAngle)) + GAP_HEIGHT,
    angle,
  };
}

/** Returns the length of strand before bead `index`, interpolated for a fractional index. */
function getStrandOffset(index: number, beadLength: number): number {
  const sectionCount = Math.floor(index / BEADS_PER_SECTION);
  const lastBeadProgress = Math.max(0, index - (sectionCount + 1) * BEADS_PER_SECTION + 1);
  return index * beadLength + (sectionCount + lastBeadProgress) * SEPARATOR_LENGTH;
}

/** Places the visible part of the loop. A separator is not counted: it crosses with the bead before it. */
export function layoutStrand(
  stage: Stage,
  beadLength: number,
  { position, scroll }: StrandPose,
): StrandLayout {
  const layout: StrandLayout = { beads: [], separators: [], tassel: null };
  const origin = getStrandOffset(scroll, beadLength) + GAP_LENGTH / 2;
  const sideCount = Math.ceil(stage.cordHalfLength / beadLength) + 1;

  for (let index = Math.floor(scroll) - sideCount; index <= scroll + sideCount; index += 1) {
    const crossing = Math.min(Math.max(position - index, 0), 1);
    const start = getStrandOffset(index, beadLength) - origin + (1 - crossing) * GAP_LENGTH;
    const center = start + beadLength / 2;
    if (Math.abs(center) > stage.cordHalfLength) continue;

    const loopIndex = ((index % BEADS_PER_LOOP) + BEADS_PER_LOOP) % BEADS_PER_LOOP;
    layout.beads.push({ ...getCordPoint(stage, center), loopIndex, roll: loopIndex + crossing });
    if ((loopIndex + 1) % BEADS_PER_SECTION !== 0) continue;

    const separator = getCordPoint(stage, start + beadLength + SEPARATOR_LENGTH / 2);
    layout.separators.push(separator);
    if (loopIndex === BEADS_PER_LOOP - 1) layout.tassel = separator;
  }
  return layout;
}
