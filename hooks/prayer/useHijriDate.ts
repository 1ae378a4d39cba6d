import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { getHijriDate } from '@/src/core/domain/prayer/hijriDate';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { usePrayerSettings } from './usePrayerSettings';

/** Returns the adjusted Hijri date of `date`, by default the phone's today. It is empty outside the table. */
export function useHijriDateText(date?: CivilDate): string {
  const { t } = useLocale();
  const today = useToday();
  const adjustmentDays = usePrayerSettings().data?.hijriAdjustmentDays ?? 0;
  const hijriDate = getHijriDate(date ?? today, adjustmentDays);
  if (!hijriDate) return '';
  return t('prayer.hijri.date', { ...hijriDate, month: t(`prayer.hijri.months.${hijriDate.month}`) });
}
