import type { MediaSource, SourceRecording } from '@/scripts/media/createMediaSite';
import { getSurah, SURAHS } from '@/src/core/domain/quran/quranIndex';

const SAMPLE_RATE = 8000;
const TONE_DURATION_MS = 2000;
const PITCHES_HZ = [262, 294, 330, 349, 392, 440, 494];
const BASMALAH_PITCH_HZ = 196;
const MODEL_SIZE_BYTES = 2_000_000;

/** Returns unsigned 8-bit samples that fade in and out. */
function createTone(pitchHz: number): Uint8Array {
  const sampleCount = (SAMPLE_RATE * TONE_DURATION_MS) / 1000;
  return Uint8Array.from({ length: sampleCount }, (_, index) => {
    const envelope = Math.sin((Math.PI * index) / sampleCount);
    return 128 + Math.round(40 * envelope * Math.sin((2 * Math.PI * pitchHz * index) / SAMPLE_RATE));
  });
}

function encodeWav(tones: Uint8Array[]): Buffer {
  const dataSize = tones.length * tones[0].length;
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // bytes per second
  header.writeUInt16LE(1, 32); // bytes per sample
  header.writeUInt16LE(8, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return Buffer.concat([header, ...tones]);
}

const AYAH_TONES = PITCHES_HZ.map(createTone);
const BASMALAH_TONE = createTone(BASMALAH_PITCH_HZ);

/** One tone for each ayah, after a lower one where a reciter would say the basmalah. */
function createToneRecording(surah: number): SourceRecording {
  const opening = surah === 1 || surah === 9 ? [] : [BASMALAH_TONE];
  const ayahTones = Array.from(
    { length: getSurah(surah).ayahCount },
    (_, index) => AYAH_TONES[index % AYAH_TONES.length],
  );
  return {
    surah,
    extension: 'wav',
    durationMs: (opening.length + ayahTones.length) * TONE_DURATION_MS,
    ayahRangesMs: ayahTones.map((_, index) => [
      (opening.length + index) * TONE_DURATION_MS,
      (opening.length + index + 1) * TONE_DURATION_MS,
    ]),
    readContent: () => encodeWav([...opening, ...ayahTones]),
  };
}

/** The model is filler that exercises the download. No recogniser can load it. */
export function readTestModel(): Buffer {
  return Buffer.alloc(MODEL_SIZE_BYTES, 'test model ');
}

export function createTestSource(): MediaSource {
  return {
    reciters: [
      {
        id: 'test-tones',
        name: { ar: 'نغمات تجريبية', en: 'Test tones' },
        style: 'test',
        recordings: SURAHS.map(({ number }) => createToneRecording(number)),
      },
      {
        id: 'test-tones-short',
        name: { ar: 'نغمات تجريبية قصيرة', en: 'Short test tones' },
        style: 'test',
        recordings: [1, 112, 113, 114].map(createToneRecording),
      },
    ],
    readModel: readTestModel,
  };
}
