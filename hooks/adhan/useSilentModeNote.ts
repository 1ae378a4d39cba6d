import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

/** Returns what a silenced phone does to the adhan, for the user to read before enabling alerts. */
export function useSilentModeNote(): string {
  const { t } = useLocale();
  const { scheduler } = useServices();
  const playsFajrWhenSilent = usePrayerSettings().data?.playsWhenSilent.fajr ?? true;
  if (scheduler.platform === 'ios') return t('adhan.silentMode.ios');
  return t(playsFajrWhenSilent ? 'adhan.silentMode.fajrPlays' : 'adhan.silentMode.fajrMuted');
}
