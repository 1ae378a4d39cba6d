import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Instant } from '@/src/core/domain/time/civilDate';
import { getCivilDate } from '@/src/core/domain/time/timeZone';

/** Returns a function that formats an instant in the phone's time zone. */
export function useFormatDateTime(): (instant: Instant) => string {
  const { t, formatter } = useLocale();
  const { clock } = useServices();
  return (instant) => {
    const timeZone = clock.getTimeZone();
    return t('backup.dateTime', {
      date: formatter.formatDate(getCivilDate(instant, timeZone), 'long'),
      time: formatter.formatTime(instant, timeZone),
    });
  };
}
