import type { Translate } from '@/locales/getTranslate';

/** Returns "25 adhkar", "12 of 25" or "Completed". */
export function formatSectionStatus(done: number, total: number, t: Translate): string {
  if (done === 0) return t('adhkar.dhikrCount', { count: total });
  return done < total ? t('adhkar.countOfTotal', { done, total }) : t('adhkar.completed');
}
