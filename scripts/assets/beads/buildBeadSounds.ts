import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BEAD_MATERIALS, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

import { concatenateClips, type AudioClip } from '../audio/clips';
import { decodeMp3 } from '../audio/decodeMp3';
import { encodeWav } from '../audio/encodeWav';
import { getPackagePath, writeGeneratedFile } from '../paths';
import { getPeak, shapeImpact } from './shapeImpact';

const DICE_DIRECTORY = getPackagePath('@3d-dice/dice-box-threejs/public/sounds');
const OUTPUT_DIRECTORY = 'sounds/beads';
/** The players in a pool. They take turns, so a fast thumb never cuts a sound short. */
const TAKE_COUNT = 4;
const TAKE_DURATION_MS = 200;

/** The dice recordings that stand in for each material. A higher `speed` sounds smaller and harder. */
const DICE_SOURCES: Record<BeadMaterial, { prefix: string; speed: number }> = {
  amber: { prefix: 'dicehit_plastic', speed: 0.72 },
  oliveWood: { prefix: 'dicehit_wood', speed: 0.62 },
  onyx: { prefix: 'dicehit_metal', speed: 1.1 },
  pearl: { prefix: 'dicehit_plastic', speed: 1.4 },
  turquoise: { prefix: 'dicehit_wood', speed: 0.95 },
  carnelian: { prefix: 'dicehit_plastic', speed: 1.05 },
  lapis: { prefix: 'dicehit_metal', speed: 0.6 },
  jade: { prefix: 'dicehit_coin', speed: 0.7 },
};

function readRecordings(directory: string, prefix = ''): Promise<AudioClip[]> {
  const fileNames = readdirSync(directory).filter((name) => name.startsWith(prefix) && /\.mp3$/i.test(name));
  if (fileNames.length === 0) throw new Error(`${directory} must contain at least one MP3 file`);
  return Promise.all(fileNames.sort().map((name) => decodeMp3(readFileSync(path.join(directory, name)))));
}

async function readTakes(material: BeadMaterial): Promise<AudioClip[]> {
  const customDirectory = process.env.MEDIA_DIR && path.join(process.env.MEDIA_DIR, 'beads', material);
  if (customDirectory && existsSync(customDirectory)) return readRecordings(customDirectory);

  const { prefix, speed } = DICE_SOURCES[material];
  const recordings = await readRecordings(path.join(DICE_DIRECTORY, 'dicehit'), prefix);
  // The loudest recordings gain the least noise from normalisation.
  return recordings
    .sort((first, second) => getPeak(second) - getPeak(first))
    .map(({ samples, sampleRate }) => ({ samples, sampleRate: Math.round(sampleRate * speed) }));
}

/** Two low knocks, which differ from every bead in pitch and rhythm. */
async function createTargetSound(): Promise<AudioClip> {
  const [knock] = await readRecordings(path.join(DICE_DIRECTORY, 'surfaces'), 'surface_wood_tray');
  return concatenateClips([shapeImpact(knock, 130), shapeImpact(knock, 370)]);
}

/** Writes `clip` and returns the expression that bundles it. */
function writeSound(name: string, clip: AudioClip): string {
  writeGeneratedFile(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(clip));
  return `require('./${name}.wav') as number`;
}

/** Writes the recordings of each material, and the module through which the app bundles them. */
export async function buildBeadSounds(): Promise<void> {
  const entries: string[] = [];
  for (const material of BEAD_MATERIALS) {
    const takes = await readTakes(material);
    const sources = Array.from({ length: TAKE_COUNT }, (_, index) =>
      writeSound(`${material}${index + 1}`, shapeImpact(takes[index % takes.length], TAKE_DURATION_MS)),
    );
    entries.push(`  ${material}: [${sources.join(', ')}],\n`);
  }
  const targetSource = writeSound('target', await createTargetSound());
  writeGeneratedFile(
    `${OUTPUT_DIRECTORY}/index.ts`,
    `export const BEAD_SOUNDS = {\n${entries.join('')}};\n\nexport const TARGET_SOUND = ${targetSource};\n`,
  );
}
