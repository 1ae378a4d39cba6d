import type { listen as english } from '../en/listen';
import type { ArabicTranslation } from '../types';

export const listen: ArabicTranslation<typeof english> = {};
