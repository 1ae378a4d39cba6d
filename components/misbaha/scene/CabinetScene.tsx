import { memo, useMemo, type ReactNode } from 'react';

import { BEAD_COLORS } from '@/constants/beads';
import { BEAD_SHAPES, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

import { createBeadGeometry } from './geometries';
import { alignWithCord, createShadows, Instances, placeShadow, type Placement } from './Instances';
import { createSurfaceMaterial } from './materials';
import { Meshes, SceneCanvas } from './SceneCanvas';

const BEAD_OFFSETS = [-1, 0, 1];
/** The angle between neighbouring beads, in radians, which makes a sample hang like a strand. */
const BEND_ANGLE = 0.28;

export interface CabinetSample {
  material: BeadMaterial;
  /** In points from the centre of the scene, with y pointing up. */
  x: number;
  y: number;
}

interface CabinetSceneProps {
  samples: CabinetSample[];
  beadRadiusPoints: number;
}

function placeSample({ material, x, y }: CabinetSample, beadRadiusPoints: number): Placement[] {
  const arcRadius = BEAD_SHAPES[material].halfLength / Math.sin(BEND_ANGLE / 2);
  return BEAD_OFFSETS.map((offset) => {
    const angle = offset * BEND_ANGLE;
    return alignWithCord({
      x: x / beadRadiusPoints + arcRadius * Math.sin(angle),
      y: y / beadRadiusPoints + arcRadius * (1 - Math.cos(angle)),
      angle,
      roll: offset,
      seed: offset + 2,
    });
  });
}

function createSampleMeshes(samples: CabinetSample[], beadRadiusPoints: number): Instances[] {
  const placements = samples.map((sample) => placeSample(sample, beadRadiusPoints));
  const shadows = createShadows(samples.length * BEAD_OFFSETS.length);
  shadows.setPlacements(placements.flat().map(placeShadow));

  const beadMeshes = samples.map(({ material }, index) => {
    const surface = createSurfaceMaterial(material, BEAD_COLORS[material]);
    const beads = new Instances(createBeadGeometry(BEAD_SHAPES[material]), surface, BEAD_OFFSETS.length);
    beads.setPlacements(placements[index]);
    return beads;
  });
  return [shadows, ...beadMeshes];
}

/** The meshes are created inside the canvas, so that a replaced GL surface shares none with its successor. */
function Samples({ samples, beadRadiusPoints }: CabinetSceneProps): ReactNode {
  const meshes = useMemo(() => createSampleMeshes(samples, beadRadiusPoints), [samples, beadRadiusPoints]);
  return <Meshes meshes={meshes} scale={beadRadiusPoints} />;
}

/** Draws the samples of every tile on one GL surface, since each surface costs a context and a thread. */
export const CabinetScene = memo(function CabinetScene(props: CabinetSceneProps): ReactNode {
  return (
    <SceneCanvas>
      <Samples {...props} />
    </SceneCanvas>
  );
});
