import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ALERT_MODE_ICONS, AlertSheet } from '@/components/adhan/AlertSheet';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNextPrayer } from '@/hooks/prayer/useNextPrayer';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import type { PrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import {
  TIME_NAMES,
  type AlertMode,
  type Prayer,
  type PrayerSettings,
  type TimeName,
} from '@/src/core/domain/prayer/prayerSettings';
import { getCivilDate } from '@/src/core/domain/time/timeZone';

const TIME_ICONS: Record<TimeName, IconName> = {
  fajr: 'mc:weather-night',
  sunrise: 'mc:weather-sunset-up',
  dhuhr: 'mc:weather-sunny',
  asr: 'mc:weather-partly-cloudy',
  maghrib: 'mc:weather-sunset-down',
  isha: 'mc:moon-waning-crescent',
};

const ROW_STYLES = {
  past: { color: 'muted', weight: 'regular' },
  next: { color: 'accent', weight: 'bold' },
  later: { color: 'foreground', weight: 'medium' },
} as const;

type RowState = keyof typeof ROW_STYLES;

interface TimeRowProps {
  name: TimeName;
  timeText: string;
  note?: string;
  state: RowState;
  accessory: ReactNode;
}

function TimeRow({ name, timeText, note, state, accessory }: TimeRowProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useLargeText();
  const textStyle = ROW_STYLES[state];
  const label = t(`prayer.names.${name}`);
  const spokenParts = [label, timeText, note, state === 'next' && t('prayer.nextPrayer')];
  return (
    <View
      className={`min-h-[54px] flex-row items-center gap-1 rounded-control pe-1 ps-3 ${state === 'next' ? 'bg-accent-tint' : 'bg-transparent'}`}
    >
      <View
        accessible
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        className="flex-1 flex-row items-center gap-3 py-1"
      >
        <Icon name={TIME_ICONS[name]} size={22} color={textStyle.color} />
        <View className={isLargeText ? 'flex-1 py-2' : 'flex-1 flex-row items-center justify-between gap-2'}>
          <View className="shrink">
            <Text {...textStyle}>{label}</Text>
            {note ? (
              <Text size={13} color="muted">
                {note}
              </Text>
            ) : null}
          </View>
          <Text {...textStyle} isTabular>
            {timeText}
          </Text>
        </View>
      </View>
      <View className="ms-2 w-11">{accessory}</View>
    </View>
  );
}

function AlertButton({
  prayer,
  mode,
  onPress,
}: {
  prayer: Prayer;
  mode: AlertMode;
  onPress(): void;
}): ReactNode {
  const { t } = useLocale();
  const title = t('adhan.alertTitle', { prayer: t(`prayer.names.${prayer}`) });
  return (
    <IconButton
      icon={ALERT_MODE_ICONS[mode]}
      variant="plain"
      color={mode === 'silent' ? 'muted' : 'accent'}
      accessibilityLabel={`${title}, ${t(`adhan.modes.${mode}.label`)}`}
      onPress={onPress}
    />
  );
}

export function PrayerTable({ settings, day }: { settings: PrayerSettings; day: PrayerDay }): ReactNode {
  const { t, formatter } = useLocale();
  const { now, nextPrayer } = useNextPrayer(settings);
  const [editedPrayer, setEditedPrayer] = useState<Prayer | null>(null);

  function getRowState(name: TimeName): RowState {
    if (nextPrayer.date === day.date && nextPrayer.prayer === name) return 'next';
    return day.times[name] <= now ? 'past' : 'later';
  }

  return (
    <Card className="p-2">
      {TIME_NAMES.map((name) => (
        <TimeRow
          key={name}
          name={name}
          timeText={formatter.formatTime(day.times[name], settings.timezone)}
          note={
            getCivilDate(day.times[name], settings.timezone) > day.date
              ? t('prayer.afterMidnight')
              : undefined
          }
          state={getRowState(name)}
          accessory={
            name !== 'sunrise' && (
              <AlertButton
                prayer={name}
                mode={settings.alertMode[name]}
                onPress={() => setEditedPrayer(name)}
              />
            )
          }
        />
      ))}
      <AlertSheet settings={settings} prayer={editedPrayer} onClose={() => setEditedPrayer(null)} />
    </Card>
  );
}
