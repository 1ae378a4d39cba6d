import { StrandMotion } from '@/src/core/application/misbaha/StrandMotion';

/** Returns the pose of each frame until the motion asks for no more, or three seconds have passed. */
function runUntilRest(motion: StrandMotion, frameDurationS = 1 / 60) {
  const poses = [];
  let isMoving = true;
  while (isMoving && poses.length * frameDurationS < 3) {
    isMoving = motion.advanceTime(frameDurationS);
    poses.push({ ...motion.pose });
  }
  return poses;
}

it('moves the strand on only after the bead has struck the counted ones', () => {
  const motion = new StrandMotion(5, false);
  motion.setCount(6);
  const crossingPoses = runUntilRest(motion).filter((pose) => pose.position < 6);
  expect(new Set(crossingPoses.map((pose) => pose.scroll))).toEqual(new Set([5]));
});

it.each([1 / 120, 1 / 60, 1 / 5])(
  'comes to rest on the count within a second at %d s a frame',
  (frameDurationS) => {
    const motion = new StrandMotion(5, false);
    motion.setCount(8);
    const poses = runUntilRest(motion, frameDurationS);
    expect(poses.at(-1)).toEqual({ position: 8, scroll: 8 });
    expect(poses.length * frameDurationS).toBeLessThan(1);
  },
);

it('needs one frame for each movement of a held bead', () => {
  const motion = new StrandMotion(5, false);
  motion.setDragProgress(0.4);
  expect(runUntilRest(motion)).toEqual([{ position: 5.4, scroll: 5 }]);
});

it('springs back when released early', () => {
  const motion = new StrandMotion(5, false);
  motion.setDragProgress(0.4);
  runUntilRest(motion);
  motion.setDragProgress(null);
  const poses = runUntilRest(motion);
  expect(poses[0].position).toBeGreaterThan(5);
  expect(poses.at(-1)).toEqual({ position: 5, scroll: 5 });
});

it('does not animate under reduced motion', () => {
  const motion = new StrandMotion(5, true);
  motion.setCount(6);
  expect(runUntilRest(motion)).toEqual([{ position: 6, scroll: 6 }]);
});

it('does not animate a reset', () => {
  const motion = new StrandMotion(500, false);
  motion.setCount(0);
  expect(runUntilRest(motion)).toEqual([{ position: 0, scroll: 0 }]);
});
