import type { khatma as english } from '../en/khatma';
import type { ArabicTranslation } from '../types';

export const khatma: ArabicTranslation<typeof english> = {};
