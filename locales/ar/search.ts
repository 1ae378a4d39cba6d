import type { search as english } from '../en/search';
import type { ArabicTranslation } from '../types';

export const search: ArabicTranslation<typeof english> = {};
