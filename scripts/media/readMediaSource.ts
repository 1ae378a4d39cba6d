import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { reciterIdSchema, reciterSchema } from '@/src/core/domain/media/catalogue';

import {
  parseOrExplain,
  type ContentReader,
  type MediaSource,
  type SourceReciter,
  type SourceRecording,
} from './createMediaSite';

/** The little-endian bytes of 0x67676d6c, with which every ggml file starts. */
const GGML_MAGIC = 'lmgg';

const detailsSchema = reciterSchema.pick({ name: true, style: true });

const timingsSchema = z.record(
  z.string().regex(/^\d+$/),
  z.object({
    sizeBytes: z.int(),
    durationMs: z.int(),
    ayahRangesMs: z.array(z.tuple([z.int(), z.int()])),
  }),
);

/** Directories with these names need no reciter.json. */
const KNOWN_RECITERS = new Map<string, z.infer<typeof detailsSchema>>([
  ['alafasy', { name: { ar: 'مشاري العفاسي', en: 'Mishary Alafasy' }, style: 'murattal' }],
  ['minshawi', { name: { ar: 'محمد صديق المنشاوي', en: 'Muhammad Siddiq Al-Minshawi' }, style: 'murattal' }],
]);

function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  let value: unknown;
  try {
    // TextDecoder drops the byte order mark that some editors write.
    value = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (cause) {
    throw new Error(`${filePath} must be a readable JSON file: ${(cause as Error).message}`);
  }
  return parseOrExplain(schema, value, filePath);
}

function readRecordings(directory: string): SourceRecording[] {
  const timingsPath = path.join(directory, 'timings.json');
  const timings = Object.entries(readJsonFile(timingsPath, timingsSchema));
  const getAudioName = (surah: string): string => `${surah.padStart(3, '0')}.mp3`;

  const timedNames = timings.map(([surah]) => getAudioName(surah));
  const untimedName = readdirSync(directory).find(
    (name) => /^\d+\.mp3$/.test(name) && !timedNames.includes(name),
  );
  if (untimedName) throw new Error(`${timingsPath} has no entry for ${untimedName}`);

  return timings
    .map(([surah, { sizeBytes, ...timing }]) => {
      const audioPath = path.join(directory, getAudioName(surah));
      if (!existsSync(audioPath))
        throw new Error(`${timingsPath} lists surah ${surah}, but ${audioPath} is missing`);
      const { size } = statSync(audioPath);
      if (size !== sizeBytes) {
        throw new Error(
          `${audioPath} has ${size} bytes, but its timings are for a file of ${sizeBytes} bytes`,
        );
      }
      return {
        ...timing,
        surah: Number(surah),
        extension: 'mp3',
        readContent: () => readFileSync(audioPath),
      };
    })
    .sort((first, second) => first.surah - second.surah);
}

function readReciter(directory: string): SourceReciter {
  const id = parseOrExplain(reciterIdSchema, path.basename(directory), `directory name ${directory}`);
  const detailsPath = path.join(directory, 'reciter.json');
  const details = existsSync(detailsPath) ? readJsonFile(detailsPath, detailsSchema) : KNOWN_RECITERS.get(id);
  if (!details) throw new Error(`${detailsPath} is missing: it must give name.ar, name.en and style`);
  return { id, ...details, recordings: readRecordings(directory) };
}

export function openModelFile(filePath: string): ContentReader {
  const content = readFileSync(filePath);
  if (content.toString('latin1', 0, GGML_MAGIC.length) !== GGML_MAGIC) {
    throw new Error(`${filePath} must be a ggml model, but does not start with the ggml magic number`);
  }
  return () => content;
}

/** Reads `recitation/<reciter id>/` directories, and at most one ggml `.bin` file beside `recitation/`. */
export function readMediaSource(sourceDirectory: string): MediaSource {
  const recitationDirectory = path.join(sourceDirectory, 'recitation');
  if (!existsSync(recitationDirectory)) throw new Error(`${recitationDirectory} is missing`);
  const reciters = readdirSync(recitationDirectory)
    .sort()
    .map((name) => path.join(recitationDirectory, name))
    .filter((entryPath) => statSync(entryPath).isDirectory())
    .map(readReciter);

  const modelNames = readdirSync(sourceDirectory).filter((name) => name.endsWith('.bin'));
  if (modelNames.length > 1) {
    throw new Error(`${sourceDirectory} must hold one model file, received ${modelNames.join(', ')}`);
  }
  const readModel = modelNames.length > 0 ? openModelFile(path.join(sourceDirectory, modelNames[0])) : null;
  return { reciters, readModel };
}
