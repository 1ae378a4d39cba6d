import { z } from 'zod';

import { ayahReferenceSchema } from '../quran/references';
import { instantSchema } from '../time/civilDate';

export const bookmarkSchema = ayahReferenceSchema.safeExtend({
  id: z.string().min(1),
  createdAt: instantSchema,
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
