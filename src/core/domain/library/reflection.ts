import { z } from 'zod';

import { ayahReferenceSchema } from '../quran/references';
import { instantSchema } from '../time/civilDate';

export const MAX_REFLECTION_LENGTH = 5000;

/** Counts code points, as SQLite's `length` does, so that an emoji is one character in both. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A text has no more code points than UTF-16 units, so most texts need no counting. */
export function isWithinReflectionLimit(body: string): boolean {
  return body.length <= MAX_REFLECTION_LENGTH || countCharacters(body) <= MAX_REFLECTION_LENGTH;
}

export const reflectionSchema = ayahReferenceSchema.safeExtend({
  id: z.string().min(1),
  body: z
    .string()
    .refine(isWithinReflectionLimit, `body must have at most ${MAX_REFLECTION_LENGTH} characters`),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Reflection = z.infer<typeof reflectionSchema>;
