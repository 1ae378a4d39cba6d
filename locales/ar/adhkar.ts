import type { adhkar as english } from '../en/adhkar';
import type { ArabicTranslation } from '../types';

export const adhkar: ArabicTranslation<typeof english> = {};
