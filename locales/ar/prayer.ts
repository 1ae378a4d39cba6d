import type { prayer as english } from '../en/prayer';
import type { ArabicTranslation } from '../types';

export const prayer: ArabicTranslation<typeof english> = {};
