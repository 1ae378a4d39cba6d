import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Instant } from '@/src/core/domain/time/civilDate';
import { getCivilDate } from '@/src/core/domain/time/timeZone';

/** Returns the date of `instant` in the phone's time zone, formatted for display. */
export function useFormattedDate(instant: Instant): string {
  const { clock } = useServices();
  return useLocale().formatter.formatDate(getCivilDate(instant, clock.getTimeZone()));
}
