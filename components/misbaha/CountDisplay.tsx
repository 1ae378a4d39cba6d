import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { getTasbihPhrase } from '@/src/core/domain/misbaha/getTasbihPhrase';
import { getRoundProgress, type MisbahaState } from '@/src/core/domain/misbaha/misbahaState';

const RING_STROKE_WIDTH = 6;
const MAX_RING_SIZE = 148;
const MAX_TEXT_SCALE = 1.3;

function StatusLine({ state }: { state: MisbahaState }): ReactNode {
  const { t, formatter } = useLocale();
  const { completedRoundCount, isTargetReached } = getRoundProgress(state);
  const rounds = t('misbaha.roundCount', { count: completedRoundCount });

  let status = '';
  if (state.count === 0) status = t('misbaha.hint');
  else if (isTargetReached) status = formatter.joinDetails(t('misbaha.targetReached'), rounds);
  else if (completedRoundCount > 0) {
    status = formatter.joinDetails(
      rounds,
      t('misbaha.total', { total: formatter.formatNumber(state.count) }),
    );
  }

  return (
    <View className="h-9 justify-end">
      <Text
        size={14}
        weight={isTargetReached ? 'semibold' : 'regular'}
        color={isTargetReached ? 'accent' : 'muted'}
        align="center"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={1}
      >
        {status}
      </Text>
    </View>
  );
}

/** The dhikr, the count inside its progress ring, and the completed rounds. Counting never changes its height. */
export function CountDisplay({ state }: { state: MisbahaState }): ReactNode {
  const { t, formatter } = useLocale();
  const ringSize = Math.min(useWindowDimensions().height * 0.18, MAX_RING_SIZE);
  const discSize = ringSize - 3.5 * RING_STROKE_WIDTH;
  const { countInRound, isTargetReached } = getRoundProgress(state);
  const phrase = getTasbihPhrase(state);

  return (
    <View className="items-center px-4">
      {phrase && (
        <Text typeface="dhikr" size={32} align="center" maxScale={1}>
          {phrase}
        </Text>
      )}
      <View className="pt-1">
        <ProgressRing progress={countInRound / state.target} size={ringSize} strokeWidth={RING_STROKE_WIDTH}>
          <View
            className={`items-center justify-center rounded-full ${isTargetReached ? 'bg-accent' : 'bg-transparent'}`}
            style={{ width: discSize, height: discSize }}
          >
            <Text
              testID="misbaha-count"
              size={ringSize * (countInRound < 1000 ? 0.32 : 0.22)}
              weight="bold"
              color={isTargetReached ? 'onAccent' : 'foreground'}
              maxScale={1}
              isTabular
              style={{ lineHeight: ringSize * 0.42 }}
            >
              {formatter.formatNumber(countInRound)}
            </Text>
            <Text size={13} color={isTargetReached ? 'onAccent' : 'muted'} maxScale={MAX_TEXT_SCALE}>
              {t('misbaha.ofTarget', { target: formatter.formatNumber(state.target) })}
            </Text>
          </View>
        </ProgressRing>
      </View>
      <StatusLine state={state} />
    </View>
  );
}
