import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { useStore } from '@/providers/useStore';

const POSITION_STEP_MS = 250;

/** The only component that re-renders with the playback position. */
export function SeekBar(): ReactNode {
  const { t, formatter } = useLocale();
  const player = usePlayer();
  const durationMs = usePlayerState('durationMs');
  const positionMs = useStore(player.positionMs, (value) => value - (value % POSITION_STEP_MS));
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number } | null>(null);
  const elapsedText = formatter.formatDuration(drag?.currentMs ?? positionMs);

  function handleValueChange(valueMs: number): void {
    if (drag) return setDrag({ ...drag, currentMs: valueMs });
    // A screen reader adjusts the value with no drag.
    void player.seekTo(valueMs);
  }

  function finishDrag(valueMs: number): void {
    void player.seekTo(valueMs);
    setDrag(null);
  }

  return (
    <View style={{ direction: 'ltr' }}>
      <Slider
        accessibilityLabel={t('listen.player.position')}
        aria-valuetext={elapsedText}
        direction="ltr"
        disabled={durationMs === 0}
        maximumValue={Math.max(durationMs, 1)}
        // A value that changed during a drag would pull the thumb from under the finger.
        value={drag?.startMs ?? positionMs}
        onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
      />
      <View aria-hidden className="-mt-2 flex-row justify-between">
        <Text size={13} color="muted" maxScale={1.3} isTabular>
          {elapsedText}
        </Text>
        <Text size={13} color="muted" maxScale={1.3} isTabular>
          {formatter.formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}
