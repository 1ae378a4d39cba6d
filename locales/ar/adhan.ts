import type { adhan as english } from '../en/adhan';
import type { ArabicTranslation } from '../types';

export const adhan: ArabicTranslation<typeof english> = {};
