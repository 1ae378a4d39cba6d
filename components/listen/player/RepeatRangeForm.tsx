import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { getSurah } from '@/src/core/domain/quran/quranIndex';
import { parseInteger } from '@/src/core/domain/text/normalizeText';

const PLAY_COUNTS = [1, 2, 3, 5, 7, 10, 20, null];
const DEFAULT_PLAY_COUNT = 3;
const DEFAULT_RANGE_LENGTH = 5;
const MAX_INPUT_LENGTH = 10;

function parseAyah(text: string, minimum: number, maximum: number): number | null {
  const ayah = parseInteger(text);
  return ayah !== null && ayah >= minimum && ayah <= maximum ? ayah : null;
}

export function RepeatRangeForm({ surah, onDone }: { surah: number; onDone(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const player = usePlayer();
  const ayah = usePlayerState('ayah');
  const repeat = usePlayerState('repeat');
  const { ayahCount } = getSurah(surah);
  const [fromText, setFromText] = useState(formatter.formatDigits(repeat?.fromAyah ?? ayah));
  const [toText, setToText] = useState(
    formatter.formatDigits(repeat?.toAyah ?? Math.min(ayah + DEFAULT_RANGE_LENGTH - 1, ayahCount)),
  );
  const [playCount, setPlayCount] = useState(repeat ? repeat.playCount : DEFAULT_PLAY_COUNT);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const fromAyah = parseAyah(fromText, 1, ayahCount);
  const toAyah = parseAyah(toText, fromAyah ?? 1, ayahCount);

  function getError(value: number | null, minimum: number): string | undefined {
    if (!isSubmitted || value !== null) return undefined;
    return t('listen.repeat.outOfRange', { minimum, maximum: ayahCount });
  }

  function playRange(): void {
    setIsSubmitted(true);
    if (fromAyah === null || toAyah === null) return;
    onDone();
    void player.repeatRange({ fromAyah, toAyah, playCount });
  }

  function stopRepeating(): void {
    onDone();
    player.clearRepeat();
  }

  const fieldProps = { inputMode: 'numeric', maxLength: MAX_INPUT_LENGTH, selectTextOnFocus: true } as const;
  const columnClass = isLargeText ? '' : 'flex-1';
  return (
    <View className="gap-4 pt-1">
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
        <View className={columnClass}>
          <TextField
            {...fieldProps}
            label={t('listen.repeat.from')}
            value={fromText}
            error={getError(fromAyah, 1)}
            onChangeText={setFromText}
          />
        </View>
        <View className={columnClass}>
          <TextField
            {...fieldProps}
            label={t('listen.repeat.to')}
            value={toText}
            error={getError(toAyah, fromAyah ?? 1)}
            onChangeText={setToText}
          />
        </View>
      </View>
      <View className="gap-1">
        <Text size={14} weight="medium" color="muted">
          {t('listen.repeat.playCount')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {PLAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={count === null ? t('listen.repeat.endless') : t('listen.repeat.times', { count })}
              isSelected={count === playCount}
              onPress={() => setPlayCount(count)}
            />
          ))}
        </View>
      </View>
      <View className="gap-1">
        <Button label={t('listen.repeat.start')} icon="play" onPress={playRange} />
        {repeat && <Button label={t('listen.repeat.stop')} variant="plain" onPress={stopRepeating} />}
      </View>
    </View>
  );
}
