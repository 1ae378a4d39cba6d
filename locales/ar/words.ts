import type { words as english } from '../en/words';
import type { ArabicTranslation } from '../types';

export const words: ArabicTranslation<typeof english> = {};
