import type { settings as english } from '../en/settings';
import type { ArabicTranslation } from '../types';

export const settings: ArabicTranslation<typeof english> = {};
