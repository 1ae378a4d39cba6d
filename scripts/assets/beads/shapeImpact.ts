import { concatenateClips, generateSilence, sliceClip, type AudioClip } from '../audio/clips';

const ONSET_RATIO = 0.05;
const PEAK_AMPLITUDE = 0.7;
const FADE_SAMPLE_COUNT = 256;

export function getPeak({ samples }: AudioClip): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Starts `clip` at its impact, so that it sounds without delay, and gives it a standard peak and length. */
export function shapeImpact(clip: AudioClip, durationMs: number): AudioClip {
  const peak = getPeak(clip);
  if (peak === 0) throw new RangeError('clip must contain a sound, received silence');

  const { sampleRate } = clip;
  const onsetIndex = clip.samples.findIndex((sample) => Math.abs(sample) >= peak * ONSET_RATIO);
  const impact = { sampleRate, samples: clip.samples.subarray(onsetIndex) };
  const { samples } = sliceClip(
    concatenateClips([impact, generateSilence(durationMs, sampleRate)]),
    0,
    durationMs,
  );
  return {
    sampleRate,
    samples: samples.map(
      (sample, index) =>
        (sample / peak) * PEAK_AMPLITUDE * Math.min(1, (samples.length - index) / FADE_SAMPLE_COUNT),
    ),
  };
}
