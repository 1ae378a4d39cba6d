import { router } from 'expo-router';
import { z } from 'zod';

import { ayahKeySchema, getAyahKey } from '@/src/core/domain/quran/references';
import type { AyahReference } from '@/src/core/domain/quran/types';

/** `id` edits a stored reflection; `ayah` starts a new one. */
export const reflectionParametersSchema = z.union([
  z.object({ id: z.string() }),
  z.object({ ayah: ayahKeySchema }),
]);

export type ReflectionParameters = z.infer<typeof reflectionParametersSchema>;

export function openReflection(id: string): void {
  router.navigate({ pathname: '/reflection', params: { id } });
}

export function openNewReflection(reference: AyahReference): void {
  router.navigate({ pathname: '/reflection', params: { ayah: getAyahKey(reference) } });
}
