import { z } from 'zod';

import { pageSchema } from '../quran/references';
import { instantSchema } from '../time/civilDate';

export const RIBBON_KINDS = ['wird', 'memorisation', 'review', 'recitation'] as const;

export const ribbonSchema = z.object({
  kind: z.enum(RIBBON_KINDS),
  page: pageSchema,
  updatedAt: instantSchema,
});

export type Ribbon = z.infer<typeof ribbonSchema>;
export type RibbonKind = Ribbon['kind'];

/** About two juz. A reading position further from a ribbon belongs to some other reading. */
const MAX_SUGGESTION_DISTANCE = 42;

/** Returns undefined for a ribbon that is not placed. */
export function findRibbon(ribbons: Ribbon[], kind: RibbonKind): Ribbon | undefined {
  return ribbons.find((ribbon) => ribbon.kind === kind);
}

export function listRibbonKindsOnPage(ribbons: Ribbon[], page: number): RibbonKind[] {
  return RIBBON_KINDS.filter((kind) => findRibbon(ribbons, kind)?.page === page);
}

/** Returns `readingPage` if the ribbon is not placed or lies a little before it, and null otherwise. */
export function getSuggestedPage(ribbon: Ribbon | undefined, readingPage: number | null): number | null {
  if (!ribbon || readingPage === null) return readingPage;
  const distance = readingPage - ribbon.page;
  return distance > 0 && distance <= MAX_SUGGESTION_DISTANCE ? readingPage : null;
}
