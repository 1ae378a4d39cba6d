import { useLocale } from '@/providers/LanguageProvider';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';

/** Returns "in 1 h 12 min". */
export function useRemainingTimeText(remainingMs: number): string {
  const { t } = useLocale();
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t('prayer.remaining.minutes', { minutes });
  if (minutes === 0) return t('prayer.remaining.hours', { hours });
  return t('prayer.remaining.hoursAndMinutes', { hours, minutes });
}
