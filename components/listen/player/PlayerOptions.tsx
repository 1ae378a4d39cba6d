import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { useClockValue } from '@/providers/useClock';
import { isAyahLoop, PLAYBACK_RATES } from '@/src/core/domain/playback/playerState';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';

import { RepeatRangeForm } from './RepeatRangeForm';

const SLEEP_MINUTES = [5, 10, 15, 30, 45, 60];
const COUNTDOWN_INTERVAL_MS = 1000;

interface OptionTileProps {
  icon: IconName;
  label: string;
  /** Null while the option is at its default. */
  value: string | null;
  onPress(): void;
}

function OptionTile({ icon, label, value, onPress }: OptionTileProps): ReactNode {
  const color = value === null ? 'muted' : 'accent';
  return (
    <Touchable
      accessibilityLabel={value === null ? label : `${label}, ${value}`}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-1 rounded-control px-1 py-2 ${value === null ? 'bg-control' : 'bg-accent-tint'}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text size={13} weight="medium" color={color} align="center" maxScale={1.3}>
        {value ?? label}
      </Text>
    </Touchable>
  );
}

function RepeatOption({ surah }: { surah: number }): ReactNode {
  const { t, formatter } = useLocale();
  const repeat = usePlayerState('repeat');
  const [isOpen, setIsOpen] = useState(false);

  function describeRepeat(): string | null {
    // The repeat button already shows an ayah loop.
    if (!repeat || isAyahLoop(repeat)) return null;
    const { fromAyah, toAyah, playCount, completedCount } = repeat;
    const range = formatter.formatDigits(fromAyah === toAyah ? fromAyah : `${fromAyah}–${toAyah}`);
    if (playCount === null) return t('listen.repeat.endlessRange', { range });
    return formatter.joinDetails(range, t('listen.repeat.pass', { pass: completedCount + 1, playCount }));
  }

  const title = t('listen.repeat.title');
  return (
    <>
      <OptionTile
        icon="mc:repeat-variant"
        label={title}
        value={describeRepeat()}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={title}
        subtitle={formatter.formatSurahName(surah)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RepeatRangeForm surah={surah} onDone={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}

function SpeedOption(): ReactNode {
  const { t, formatter } = useLocale();
  const player = usePlayer();
  const rate = usePlayerState('rate');
  const [isOpen, setIsOpen] = useState(false);
  const formatRate = (value: number): string =>
    t('listen.speed.value', { rate: formatter.formatNumber(value, 2) });
  const title = t('listen.speed.title');
  return (
    <>
      <OptionTile
        icon="mc:speedometer"
        label={title}
        value={rate === 1 ? null : formatRate(rate)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={PLAYBACK_RATES.map((value) => ({ value, label: formatRate(value) }))}
        value={rate}
        isOpen={isOpen}
        onChange={(value) => player.setRate(value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SleepOption(): ReactNode {
  const { t } = useLocale();
  const player = usePlayer();
  const sleepTimer = usePlayerState('sleepTimer');
  const [isOpen, setIsOpen] = useState(false);
  const remainingText = useClockValue(COUNTDOWN_INTERVAL_MS, (now) => {
    if (sleepTimer?.kind !== 'time') return sleepTimer && t('listen.sleep.endOfSurah');
    const count = Math.min(Math.ceil((sleepTimer.endsAt - now) / MINUTE_MS), sleepTimer.minutes);
    return count > 0 ? t('listen.sleep.minutes', { count }) : null;
  });
  const title = t('listen.sleep.title');
  return (
    <>
      <OptionTile icon="moon" label={title} value={remainingText} onPress={() => setIsOpen(true)} />
      <OptionSheet<number | 'surah' | 'off'>
        title={title}
        options={[
          { value: 'off', label: t('listen.player.off') },
          ...SLEEP_MINUTES.map((count) => ({ value: count, label: t('listen.sleep.minutes', { count }) })),
          { value: 'surah', label: t('listen.sleep.endOfSurah') },
        ]}
        value={sleepTimer?.kind === 'time' ? sleepTimer.minutes : (sleepTimer?.kind ?? 'off')}
        isOpen={isOpen}
        onChange={(value) => player.setSleepTimer(value === 'off' ? null : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PlayerOptions({ surah }: { surah: number }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <RepeatOption surah={surah} />
      <SpeedOption />
      <SleepOption />
    </View>
  );
}
