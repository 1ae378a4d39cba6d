import { splitAtPauses } from '@/scripts/assets/adhan/splitAtPauses';
import {
  concatenateClips,
  generateSilence,
  generateTone,
  getDurationMs,
  sliceClip,
  type AudioClip,
} from '@/scripts/assets/audio/clips';
import { encodeMuLawWav } from '@/scripts/assets/audio/encodeWav';
import { resampleClip } from '@/scripts/assets/audio/resampleClip';

const SAMPLE_RATE = 4000;

function createRecording(phraseSeconds: number[]) {
  return concatenateClips(
    phraseSeconds.flatMap((seconds) => [
      generateTone(440, seconds * 1000, SAMPLE_RATE),
      generateSilence(1000, SAMPLE_RATE),
    ]),
  );
}

function getPeak({ samples }: AudioClip) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe('splitAtPauses', () => {
  it.each([[[11, 14, 9, 17, 21, 12, 6]], [[24, 5]], [[3, 27, 2]]])(
    'cuts phrases of %j seconds only in silence',
    (phraseSeconds) => {
      const segments = splitAtPauses(createRecording(phraseSeconds));
      expect(Math.max(...segments.slice(1).map((segment) => getPeak(sliceClip(segment, 0, 100))))).toBe(0);
    },
  );

  it('keeps every sample', () => {
    const recording = createRecording([11, 14, 9, 17, 21]);
    expect(concatenateClips(splitAtPauses(recording)).samples).toHaveLength(recording.samples.length);
  });

  it('stays under 30 seconds when there is no pause', () => {
    expect(Math.max(...splitAtPauses(createRecording([100])).map(getDurationMs))).toBeLessThan(30_000);
  });
});

describe('resampleClip', () => {
  it('keeps the level of a frequency in the voice range', () => {
    expect(getPeak(resampleClip(generateTone(1000, 200, 44_100), 16_000))).toBeCloseTo(0.4, 1);
  });

  it('removes a frequency that the new rate cannot hold', () => {
    expect(getPeak(resampleClip(generateTone(12_000, 200, 44_100), 16_000))).toBeLessThan(0.01);
  });
});

it('encodes silence and full scale as the G.711 mu-law codes', () => {
  const file = encodeMuLawWav({ samples: new Float32Array([0, 1, -1, 0]), sampleRate: 16_000 });
  expect([...file.subarray(-4)]).toEqual([0xff, 0x80, 0x00, 0xff]);
});
