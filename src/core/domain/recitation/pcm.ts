/** The rate that Whisper requires. */
export const SAMPLE_RATE = 16_000;

const FULL_SCALE = 32_768;
const METER_FLOOR_DECIBELS = -60;
const METER_RANGE_DECIBELS = 45;

export function countSamples(durationMs: number): number {
  return (durationMs * SAMPLE_RATE) / 1000;
}

export function calculateRms(samples: Int16Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index += 1) sum += samples[index] * samples[index];
  return Math.sqrt(sum / Math.max(samples.length, 1));
}

/** Maps `rms` to the input meter's range of 0 to 1. */
export function calculateLevel(rms: number): number {
  const decibels = 20 * Math.log10(rms / FULL_SCALE);
  return Math.min(Math.max((decibels - METER_FLOOR_DECIBELS) / METER_RANGE_DECIBELS, 0), 1);
}

/** Converts mono audio to `SAMPLE_RATE`. Each output is the mean of its inputs, which limits aliasing. */
export function resample(samples: Int16Array, sampleRate: number): Int16Array {
  if (sampleRate === SAMPLE_RATE) return samples;
  const ratio = sampleRate / SAMPLE_RATE;
  const output = new Int16Array(Math.floor(samples.length / ratio));
  for (let index = 0; index < output.length; index += 1) {
    const start = Math.floor(index * ratio);
    const end = Math.max(Math.floor((index + 1) * ratio), start + 1);
    let sum = 0;
    for (let source = start; source < end; source += 1) sum += samples[source];
    output[index] = sum / (end - start);
  }
  return output;
}
