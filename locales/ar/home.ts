import type { home as english } from '../en/home';
import type { ArabicTranslation } from '../types';

export const home: ArabicTranslation<typeof english> = {};
