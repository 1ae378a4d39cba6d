import type { home as english } from '../en/home';
import type { ArabicTranslation } from '../types';

export const home: ArabicTranslation<typeof english> = {
  greeting: 'السلام عليكم',
  date: '{{weekday}}، {{hijriDate}}',
  search: 'البحث في القرآن',
};
