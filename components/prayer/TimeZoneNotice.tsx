import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useClockValue } from '@/providers/useClock';
import { hasTimeZoneChanged } from '@/src/core/domain/prayer/applyLocation';
import { getCityLabel, type PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';

/** Offers to update the location after the phone has moved to another time zone. */
export function TimeZoneNotice({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t, language } = useLocale();
  const { clock } = useServices();
  const updateSettings = useUpdatePrayerSettings();
  const deviceTimezone = useClockValue(MINUTE_MS, () => clock.getTimeZone());
  if (!hasTimeZoneChanged(settings, deviceTimezone)) return null;

  const city = getCityLabel(settings, language);
  return (
    <View aria-live="polite" className="rounded-control bg-warning-tint p-4">
      <Text size={14} weight="semibold">
        {t('prayer.timeZoneChanged.title')}
      </Text>
      <Text size={14}>{t('prayer.timeZoneChanged.message', { city })}</Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="max-w-full grow"
          label={t('prayer.timeZoneChanged.update')}
          onPress={() => router.navigate('/location')}
        />
        <Button
          isCompact
          variant="neutral"
          className="max-w-full grow"
          label={t('prayer.timeZoneChanged.keep', { city })}
          onPress={() => updateSettings({ deviceTimezone })}
        />
      </View>
    </View>
  );
}
