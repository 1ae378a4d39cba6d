import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { z } from 'zod';

/** Returns the route's validated parameters, or null for a bad link. `schema` must be a module constant. */
export function useRouteParameters<Parameters>(schema: z.ZodType<Parameters>): Parameters | null {
  const serialized = JSON.stringify(useLocalSearchParams());
  return useMemo(() => schema.safeParse(JSON.parse(serialized)).data ?? null, [schema, serialized]);
}
