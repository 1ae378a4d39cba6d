import type { recite as english } from '../en/recite';
import type { ArabicTranslation } from '../types';

export const recite: ArabicTranslation<typeof english> = {};
