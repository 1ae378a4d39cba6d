import { z } from 'zod';

import { civilDateSchema } from '../time/civilDate';

export const dhikrProgressSchema = z.object({
  /** The chapter key and the 1-based position in it: "17.1", "morning.3". */
  dhikrId: z.string().regex(/^(\d{1,3}|morning|evening)\.\d{1,2}$/),
  /** Taps on `day`, over all steps of the dhikr. */
  count: z.int().nonnegative(),
  target: z.int().positive(),
  favourite: z.boolean(),
  day: civilDateSchema,
});

export type DhikrProgress = z.infer<typeof dhikrProgressSchema>;
