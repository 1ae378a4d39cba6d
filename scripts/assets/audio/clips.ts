const TONE_AMPLITUDE = 0.4;
const TONE_FADE_MS = 20;

/** Mono audio with samples from -1 to 1. */
export interface AudioClip {
  samples: Float32Array;
  sampleRate: number;
}

function countSamples(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function getDurationMs({ samples, sampleRate }: AudioClip): number {
  return Math.round((samples.length * 1000) / sampleRate);
}

export function sliceClip({ samples, sampleRate }: AudioClip, startMs: number, endMs: number): AudioClip {
  return {
    samples: samples.subarray(countSamples(startMs, sampleRate), countSamples(endMs, sampleRate)),
    sampleRate,
  };
}

/** All `clips` must have the same sample rate. */
export function concatenateClips(clips: AudioClip[]): AudioClip {
  const samples = new Float32Array(clips.reduce((total, clip) => total + clip.samples.length, 0));
  let offset = 0;
  for (const clip of clips) {
    samples.set(clip.samples, offset);
    offset += clip.samples.length;
  }
  return { samples, sampleRate: clips[0].sampleRate };
}

export function generateSilence(durationMs: number, sampleRate: number): AudioClip {
  return { samples: new Float32Array(countSamples(durationMs, sampleRate)), sampleRate };
}

/** Returns a sine tone that fades in and out, so that it does not click. */
export function generateTone(frequencyHz: number, durationMs: number, sampleRate: number): AudioClip {
  const sampleCount = countSamples(durationMs, sampleRate);
  const fadeSampleCount = countSamples(TONE_FADE_MS, sampleRate);
  const samples = new Float32Array(sampleCount).map((_, index) => {
    const gain = Math.min(1, index / fadeSampleCount, (sampleCount - index) / fadeSampleCount);
    return TONE_AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
  });
  return { samples, sampleRate };
}
