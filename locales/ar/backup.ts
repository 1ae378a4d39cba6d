import type { backup as english } from '../en/backup';
import type { ArabicTranslation } from '../types';

export const backup: ArabicTranslation<typeof english> = {};
