import { z } from 'zod';

import { SURAH_COUNT } from '../quran/constants';
import { getSurah } from '../quran/quranIndex';
import { surahSchema } from '../quran/references';

const MAX_RECITER_COUNT = 2000;

/** Ids and digests become file names, so neither may contain a separator or a dot. */
export const reciterIdSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,63}$/);

/** A path below the catalogue's directory, so that every request goes to the catalogue's host. */
const relativeUrlSchema = z
  .string()
  .max(256)
  .regex(/^(\w[\w.-]*\/)*\w[\w.-]*$/);

export const mediaFileSchema = z.object({
  version: z.string().min(1).max(64),
  sizeBytes: z.int().positive(),
  url: relativeUrlSchema,
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});

const nameSchema = z.string().trim().min(1).max(100);

export const reciterIdentitySchema = z.object({
  id: reciterIdSchema,
  name: z.object({ ar: nameSchema, en: nameSchema }),
});

export const reciterSchema = reciterIdentitySchema.extend({
  style: z.enum(['murattal', 'mujawwad', 'muallim', 'test']),
  surahCount: z.int().min(1).max(SURAH_COUNT),
  /** The file that lists this reciter's recordings and their timings. */
  manifest: mediaFileSchema,
});

export const catalogueSchema = z.object({
  formatVersion: z.literal(1),
  model: mediaFileSchema.nullable(),
  reciters: z.array(reciterSchema).max(MAX_RECITER_COUNT),
});

/** The start and end of each ayah in milliseconds. The first may start after a basmalah, and neighbours may overlap. */
export type AyahTimings = [startMs: number, endMs: number][];

/** Returns a description of the first fault in the timings of `surah`, or null. */
function findTimingFault(surah: number, durationMs: number, ranges: AyahTimings): string | null {
  const { ayahCount } = getSurah(surah);
  if (ranges.length !== ayahCount) {
    return `surah ${surah} needs ${ayahCount} ayahRangesMs entries, received ${ranges.length}`;
  }
  const index = ranges.findIndex(([startMs, endMs], rangeIndex) => {
    const [previousStartMs, previousEndMs] = ranges[rangeIndex - 1] ?? [-1, -1];
    return endMs <= startMs || startMs <= previousStartMs || endMs <= previousEndMs || endMs > durationMs;
  });
  if (index < 0) return null;
  return `range [${ranges[index]}] of ayah ${surah}:${index + 1} must be non-empty, follow the previous range and end by durationMs ${durationMs}`;
}

function isMillisecondRange(range: unknown): boolean {
  return (
    Array.isArray(range) &&
    range.length === 2 &&
    Number.isInteger(range[0]) &&
    Number.isInteger(range[1]) &&
    range[0] >= 0
  );
}

// A manifest has 6,236 ranges, and a tuple schema for each would stall the surah list.
const timingsSchema = z.custom<AyahTimings>(
  (ranges) => Array.isArray(ranges) && ranges.every(isMillisecondRange),
  'ayahRangesMs must hold [startMs, endMs] pairs of non-negative integers',
);

export const recordingSchema = mediaFileSchema
  .extend({
    surah: surahSchema,
    durationMs: z.int().positive(),
    ayahRangesMs: timingsSchema,
  })
  .superRefine(
    ({ surah, durationMs, ayahRangesMs }, context) => {
      const fault = findTimingFault(surah, durationMs, ayahRangesMs);
      if (fault) context.addIssue(fault);
    },
    { when: ({ issues }) => issues.length === 0 },
  );

export const manifestSchema = z.object({ recordings: z.array(recordingSchema).max(SURAH_COUNT) });

export type MediaFile = z.infer<typeof mediaFileSchema>;
export type ReciterIdentity = z.infer<typeof reciterIdentitySchema>;
export type Reciter = z.infer<typeof reciterSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
/** One reciter's audio file of one surah. Its timings are valid for that exact file only. */
export type Recording = z.infer<typeof recordingSchema>;
