import { BEAD_COLORS } from '@/constants/beads';
import { BEAD_SHAPES, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import {
  getCordPoint,
  layoutStrand,
  type Stage,
  type StrandPose,
} from '@/src/core/domain/misbaha/layoutStrand';

import {
  createBeadGeometry,
  createCordGeometry,
  createImamGeometry,
  createSeparatorGeometry,
  createTasselCapGeometry,
  createTasselGeometry,
} from './geometries';
import { alignWithCord, createShadows, Instances, placeShadow } from './Instances';
import { createSurfaceMaterial } from './materials';

/** Enough for the shortest beads on the widest stage. */
const BEAD_CAPACITY = 24;
const SEPARATOR_CAPACITY = 3;
const CORD_SAMPLES = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];
/** The tassel hangs between the vertical and the normal of the cord, which keeps it clear of the beads. */
const TASSEL_LEAN = 0.45;
const TASSEL_SWAY_PER_BEAD = 0.16;

interface StrandModel {
  meshes: Instances[];
  applyPose(pose: StrandPose): void;
}

export function createStrandModel(material: BeadMaterial, stage: Stage): StrandModel {
  const colors = BEAD_COLORS[material];
  const shape = BEAD_SHAPES[material];
  const metal = { base: colors.metal };
  const thread = { base: colors.thread };

  const cordPoints = CORD_SAMPLES.map((sample) => getCordPoint(stage, sample * stage.cordHalfLength));
  const cord = new Instances(createCordGeometry(cordPoints), createSurfaceMaterial('thread', thread), 1);
  cord.setPlacements([{ x: 0, y: 0 }]);

  const beads = new Instances(
    createBeadGeometry(shape),
    createSurfaceMaterial(material, colors),
    BEAD_CAPACITY,
  );
  const shadows = createShadows(BEAD_CAPACITY);
  const separators = new Instances(
    createSeparatorGeometry(),
    createSurfaceMaterial('metal', metal),
    SEPARATOR_CAPACITY,
  );
  const tasselParts = [
    new Instances(createImamGeometry(), createSurfaceMaterial(material, colors), 1),
    new Instances(createTasselCapGeometry(), createSurfaceMaterial('metal', metal), 1),
    new Instances(createTasselGeometry(), createSurfaceMaterial('thread', thread), 1),
  ];

  return {
    meshes: [cord, beads, shadows, separators, ...tasselParts],
    applyPose(pose) {
      const layout = layoutStrand(stage, 2 * shape.halfLength, pose);
      beads.setPlacements(layout.beads.map((bead) => alignWithCord({ ...bead, seed: bead.loopIndex })));
      shadows.setPlacements(layout.beads.map(placeShadow));
      separators.setPlacements(layout.separators.map(alignWithCord));

      const sway = (pose.position - pose.scroll) * TASSEL_SWAY_PER_BEAD;
      const tassels = layout.tassel
        ? [{ ...layout.tassel, angle: layout.tassel.angle * TASSEL_LEAN + sway }]
        : [];
      tasselParts.forEach((part) => part.setPlacements(tassels));
    },
  };
}
