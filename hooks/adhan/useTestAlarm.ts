import { useMutation } from '@tanstack/react-query';

import { useAdhan } from '@/providers/AdhanProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { TEST_ALARM_DELAY_MS } from '@/src/core/application/adhan/AlarmSync';
import type { Prayer, PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

/** Returns a function that schedules a test of a prayer's adhan and tells the user the outcome. */
export function useTestAlarm(settings: PrayerSettings): (prayer: Prayer) => void {
  const { alarmSync } = useAdhan();
  const { showToast } = useFeedback();
  const { t } = useLocale();
  return useMutation({
    mutationFn: (prayer: Prayer) => alarmSync.scheduleTestAlarm(settings, prayer),
    onSuccess: (result) =>
      showToast({ message: t(`adhan.test.${result}`, { seconds: TEST_ALARM_DELAY_MS / 1000 }) }),
    onError: () => showToast({ message: t('adhan.test.failed') }),
  }).mutate;
}
