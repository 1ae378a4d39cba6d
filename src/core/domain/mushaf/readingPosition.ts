import { z } from 'zod';

import { pageSchema } from '../quran/references';
import { instantSchema } from '../time/civilDate';

export const readingPositionSchema = z.object({ page: pageSchema, updatedAt: instantSchema });

export type ReadingPosition = z.infer<typeof readingPositionSchema>;
