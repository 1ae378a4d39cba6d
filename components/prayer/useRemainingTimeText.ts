import { useLocale } from '@/providers/LanguageProvider';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';

/** Returns "in 1 h 12 min". */
export function useRemainingTimeText(remainingMs: number): string {
  const { t } = useLocale();
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const hours = t('prayer.remaining.hourCount', { count: Math.floor(minuteCount / 60) });
  const minutes = t('prayer.remaining.minuteCount', { count: minuteCount % 60 });
  if (minuteCount < 60) return t('prayer.remaining.oneUnit', { duration: minutes });
  if (minuteCount % 60 === 0) return t('prayer.remaining.oneUnit', { duration: hours });
  return t('prayer.remaining.twoUnits', { hours, minutes });
}
