import { useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { StrandMotion } from '@/src/core/application/misbaha/StrandMotion';
import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import type { Stage } from '@/src/core/domain/misbaha/layoutStrand';

import { createStrandModel } from './createStrandModel';
import { Meshes, SceneCanvas } from './SceneCanvas';

const FIRST_FRAME_DURATION_S = 1 / 60;
/** The canvas reaches this many points under the controls, so that its edge never cuts the tassel. */
const BOTTOM_OVERFLOW = 130;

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

  return (
    <group position={[0, BOTTOM_OVERFLOW / 2, 0]}>
      <Meshes meshes={model.meshes} scale={stage.beadRadiusPoints} />
    </group>
  );
}

export const StrandScene = memo(function StrandScene(props: StrandSceneProps): ReactNode {
  return (
    <View pointerEvents="none" className="absolute inset-0" style={{ bottom: -BOTTOM_OVERFLOW }}>
      <SceneCanvas>
        <Strand {...props} />
      </SceneCanvas>
    </View>
  );
});
