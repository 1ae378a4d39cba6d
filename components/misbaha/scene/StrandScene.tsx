import { useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';

import type { StrandMotion } from '@/src/core/application/misbaha/StrandMotion';
import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import type { Stage } from '@/src/core/domain/misbaha/layoutStrand';

import { createStrandModel } from './createStrandModel';
import { Meshes, SceneCanvas } from './SceneCanvas';

const FIRST_FRAME_DURATION_S = 1 / 60;

interface StrandSceneProps {
  material: BeadMaterial;
  stage: Stage;
  motion: StrandMotion;
}

function Strand({ material, stage, motion }: StrandSceneProps): ReactNode {
  const invalidate = useThree((state) => state.invalidate);
  const model = useMemo(() => createStrandModel(material, stage), [material, stage]);
  const isMoving = useRef(false);

  useEffect(() => motion.input.subscribe(() => invalidate()), [motion, invalidate]);

  useFrame((_, elapsedS) => {
    // After a pause, `elapsedS` is the length of the pause.
    isMoving.current = motion.advanceTime(isMoving.current ? elapsedS : FIRST_FRAME_DURATION_S);
    model.applyPose(motion.pose);
    if (isMoving.current) invalidate();
  });

  return <Meshes meshes={model.meshes} scale={stage.beadRadiusPoints} />;
}

export const StrandScene = memo(function StrandScene(props: StrandSceneProps): ReactNode {
  return (
    <SceneCanvas>
      <Strand {...props} />
    </SceneCanvas>
  );
});
