import type { downloads as english } from '../en/downloads';
import type { ArabicTranslation } from '../types';

export const downloads: ArabicTranslation<typeof english> = {};
