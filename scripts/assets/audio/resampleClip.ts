import type { AudioClip } from './clips';

const TAP_COUNT = 32;
const PHASE_COUNT = 128;

/** Returns a Hann-windowed sinc filter with unit gain, centred `fraction` of a sample after its middle tap. */
function createKernel(cutoffRatio: number, fraction: number): Float32Array {
  const weights = new Float32Array(TAP_COUNT).map((_, tap) => {
    const distance = tap - TAP_COUNT / 2 - fraction;
    const angle = Math.PI * distance * cutoffRatio;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * Math.cos((Math.PI * distance) / (TAP_COUNT + 2)) ** 2;
  });
  const gain = weights.reduce((total, weight) => total + weight, 0);
  return weights.map((weight) => weight / gain);
}

/** Converts `clip` to `sampleRate`, and removes the frequencies that the new rate cannot hold. */
export function resampleClip(clip: AudioClip, sampleRate: number): AudioClip {
  const step = clip.sampleRate / sampleRate;
  const kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
    createKernel(Math.min(1, 1 / step), phase / PHASE_COUNT),
  );
  const padded = new Float32Array(clip.samples.length + TAP_COUNT);
  padded.set(clip.samples, TAP_COUNT / 2);

  const samples = new Float32Array(Math.floor(clip.samples.length / step));
  for (let index = 0; index < samples.length; index += 1) {
    const position = index * step;
    const firstSample = Math.floor(position);
    const kernel = kernels[Math.floor((position - firstSample) * PHASE_COUNT)];
    let sum = 0;
    for (let tap = 0; tap < TAP_COUNT; tap += 1) sum += padded[firstSample + tap] * kernel[tap];
    samples[index] = sum;
  }
  return { samples, sampleRate };
}
