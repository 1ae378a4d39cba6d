import type { misbaha as english } from '../en/misbaha';
import type { ArabicTranslation } from '../types';

export const misbaha: ArabicTranslation<typeof english> = {};
