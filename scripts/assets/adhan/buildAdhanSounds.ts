import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { AlarmPlatform } from '@/src/core/domain/adhan/alarm';
import type { AdhanManifest, Voice } from '@/src/core/domain/adhan/voices';

import { getDurationMs } from '../audio/clips';
import { encodeMuLawWav } from '../audio/encodeWav';
import { resampleClip } from '../audio/resampleClip';
import { GENERATED_DIRECTORY, writeGeneratedFile } from '../paths';
import { listSoundFileNames } from './readAdhanManifest';
import { generateTestTones, readRecordings, type VoiceSource } from './readVoiceSources';
import { splitAtPauses } from './splitAtPauses';

/** iOS notifications accept no MP3. Mu-law at this rate holds a voice in about 1 MB a minute. */
const SEGMENT_SAMPLE_RATE = 16_000;

function writeVoice({ clip, file, ...voice }: VoiceSource): Voice {
  const recording = { fileName: `adhan_${voice.id}.${file.extension}`, durationMs: getDurationMs(clip) };
  writeGeneratedFile(`adhan/android/${recording.fileName}`, file.bytes);

  const segments = splitAtPauses(resampleClip(clip, SEGMENT_SAMPLE_RATE)).map((segment, index) => {
    const fileName = `adhan_${voice.id}_${index + 1}.wav`;
    writeGeneratedFile(`adhan/ios/${fileName}`, encodeMuLawWav(segment));
    return { fileName, durationMs: getDurationMs(segment) };
  });
  return { ...voice, recording, segments };
}

function removeUnlistedFiles(manifest: AdhanManifest, platform: AlarmPlatform): void {
  const directory = path.join(GENERATED_DIRECTORY, 'adhan', platform);
  const listedNames = listSoundFileNames(manifest, platform);
  for (const fileName of readdirSync(directory)) {
    if (!listedNames.includes(fileName)) rmSync(path.join(directory, fileName));
  }
}

/** Builds the adhan sounds from the recordings in MEDIA_DIR, or labelled test tones without it. */
export async function buildAdhanSounds(): Promise<void> {
  const mediaDirectory = process.env.MEDIA_DIR;
  const sources = mediaDirectory ? await readRecordings(mediaDirectory) : generateTestTones();
  const manifest: AdhanManifest = { hasTestTones: !mediaDirectory, voices: sources.map(writeVoice) };
  writeGeneratedFile('adhan/manifest.json', JSON.stringify(manifest));
  removeUnlistedFiles(manifest, 'android');
  removeUnlistedFiles(manifest, 'ios');
}
