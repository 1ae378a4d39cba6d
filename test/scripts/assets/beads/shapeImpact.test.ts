import { concatenateClips, generateSilence, getDurationMs } from '@/scripts/assets/audio/clips';
import { getPeak, shapeImpact } from '@/scripts/assets/beads/shapeImpact';

const SAMPLE_RATE = 44_100;
const lateQuietImpact = concatenateClips([
  generateSilence(50, SAMPLE_RATE),
  { samples: Float32Array.of(0.05, -0.04, 0.02), sampleRate: SAMPLE_RATE },
]);

it('starts at the impact', () => {
  expect(shapeImpact(lateQuietImpact, 200).samples[0]).toBeGreaterThan(0.5);
});

it('gives a short, quiet recording the standard peak and length', () => {
  const clip = shapeImpact(lateQuietImpact, 200);
  expect(getPeak(clip)).toBeCloseTo(0.7);
  expect(getDurationMs(clip)).toBe(200);
});

it('refuses a silent recording', () => {
  expect(() => shapeImpact(generateSilence(50, SAMPLE_RATE), 200)).toThrow('received silence');
});
