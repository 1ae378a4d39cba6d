import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Voice } from '@/src/core/domain/adhan/voices';

import { concatenateClips, generateSilence, generateTone, type AudioClip } from '../audio/clips';
import { decodeMp3 } from '../audio/decodeMp3';
import { encodeWav } from '../audio/encodeWav';

const FAJR_SUFFIX = '_fajr';
const TONE_SAMPLE_RATE = 8000;

/** Display names by file name, without the Fajr suffix. Keys must be valid in Android resource names. */
const MUEZZIN_NAMES: Partial<Record<string, Voice['name']>> = {
  alafasy: { en: 'Mishary Alafasy', ar: 'مشاري العفاسي' },
  hamathani: { en: 'Majed al-Hamathani', ar: 'ماجد الهمذاني' },
  imadi: { en: 'Ahmed al-Imadi', ar: 'أحمد العمادي' },
  qatami: { en: 'Nasser al-Qatami', ar: 'ناصر القطامي' },
};

const TEST_TONES = [
  { id: 'tone_1', name: { en: 'Test tone 1', ar: 'نغمة اختبار ١' }, frequencyHz: 330, phraseCount: 12 },
  { id: 'tone_2', name: { en: 'Test tone 2', ar: 'نغمة اختبار ٢' }, frequencyHz: 440, phraseCount: 12 },
  {
    id: 'tone_fajr',
    name: { en: 'Fajr test tone', ar: 'نغمة اختبار الفجر' },
    frequencyHz: 550,
    phraseCount: 14,
  },
];

export interface VoiceSource extends Pick<Voice, 'id' | 'name' | 'isFajr'> {
  clip: AudioClip;
  /** The whole recording, as Android bundles it. */
  file: { extension: string; bytes: Uint8Array };
}

async function readRecording(filePath: string): Promise<VoiceSource> {
  const id = path.basename(filePath, '.mp3');
  const isFajr = id.endsWith(FAJR_SUFFIX);
  const name = MUEZZIN_NAMES[path.basename(id, FAJR_SUFFIX)];
  if (!name) throw new Error(`${filePath} has no entry in MUEZZIN_NAMES of ${__filename}`);
  const bytes = readFileSync(filePath);
  return { id, name, isFajr, clip: await decodeMp3(bytes), file: { extension: 'mp3', bytes } };
}

/** Reads `adhan/<muezzin>.mp3` and `adhan/<muezzin>_fajr.mp3` below `mediaDirectory`. */
export async function readRecordings(mediaDirectory: string): Promise<VoiceSource[]> {
  const directory = path.join(mediaDirectory, 'adhan');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.mp3'));
  const sources = await Promise.all(
    fileNames.sort().map((fileName) => readRecording(path.join(directory, fileName))),
  );
  if (sources.every((source) => source.isFajr)) {
    throw new Error(`${directory} must contain an MP3 file whose name does not end in ${FAJR_SUFFIX}`);
  }
  return sources;
}

/** Returns tones with pauses, long enough to need several iOS segments. */
export function generateTestTones(): VoiceSource[] {
  return TEST_TONES.map(({ id, name, frequencyHz, phraseCount }) => {
    const phrase = [
      generateTone(frequencyHz, 2000, TONE_SAMPLE_RATE),
      generateSilence(1000, TONE_SAMPLE_RATE),
    ];
    const clip = concatenateClips(Array.from({ length: phraseCount }, () => phrase).flat());
    return {
      id,
      name,
      isFajr: id.endsWith(FAJR_SUFFIX),
      clip,
      file: { extension: 'wav', bytes: encodeWav(clip) },
    };
  });
}
