import type { widgets as english } from '../en/widgets';
import type { ArabicTranslation } from '../types';

export const widgets: ArabicTranslation<typeof english> = {};
