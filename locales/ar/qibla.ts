import type { qibla as english } from '../en/qibla';
import type { ArabicTranslation } from '../types';

export const qibla: ArabicTranslation<typeof english> = {};
