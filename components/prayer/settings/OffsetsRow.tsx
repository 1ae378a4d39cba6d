import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/rows';
import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { ZERO_OFFSETS } from '@/src/core/domain/prayer/applyLocation';
import { calculatePrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import { MAX_OFFSET_MINUTES, TIME_NAMES, type PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';

import { StepperRow } from './StepperRow';

/** Opens the minute offsets, each beside the time that it gives today. */
export function OffsetsRow({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t, formatter } = useLocale();
  const updateSettings = useUpdatePrayerSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { times } = calculatePrayerDay(settings, useToday(settings.timezone));
  const count = TIME_NAMES.filter((name) => settings.offsets[name] !== 0).length;
  const title = t('prayer.settings.offsets');

  return (
    <>
      <SettingsRow
        icon="clock"
        label={title}
        description={
          count === 0 ? t('prayer.settings.offsetsNone') : t('prayer.settings.offsetsCount', { count })
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={title}
        subtitle={t('prayer.settings.offsetsHint')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {TIME_NAMES.map((name) => (
          <StepperRow
            key={name}
            label={t(`prayer.names.${name}`)}
            description={formatter.formatTime(times[name], settings.timezone)}
            value={settings.offsets[name]}
            limit={MAX_OFFSET_MINUTES}
            decreaseLabel={t('prayer.settings.minuteEarlier', { name: t(`prayer.names.${name}`) })}
            increaseLabel={t('prayer.settings.minuteLater', { name: t(`prayer.names.${name}`) })}
            onStep={(getNextValue) =>
              updateSettings(({ offsets }) => ({
                offsets: { ...offsets, [name]: getNextValue(offsets[name]) },
              }))
            }
          />
        ))}
        <Button
          isCompact
          variant="neutral"
          className="mt-2"
          label={t('prayer.settings.offsetsReset')}
          isDisabled={count === 0}
          onPress={() => updateSettings({ offsets: ZERO_OFFSETS })}
        />
      </BottomSheet>
    </>
  );
}
