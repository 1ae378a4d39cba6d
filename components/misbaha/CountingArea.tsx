import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { StrandScene } from '@/components/misbaha/scene/StrandScene';
import { useBeadCounter } from '@/hooks/misbaha/useBeadCounter';
import { useBeadGesture } from '@/hooks/misbaha/useBeadGesture';
import { useElementSize } from '@/hooks/useElementSize';
import { useLocale } from '@/providers/LanguageProvider';
import { getBeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import { measureStage } from '@/src/core/domain/misbaha/layoutStrand';
import { getRoundProgress, type MisbahaState } from '@/src/core/domain/misbaha/misbahaState';

import { CountDisplay } from './CountDisplay';
import { FlatStrand } from './FlatStrand';
import { SceneBoundary } from './SceneBoundary';
import { StageGlow } from './StageGlow';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'activate' }];

/** The count and the strand. A tap or a drag anywhere on them moves a bead, so it works without looking. */
export function CountingArea({ state }: { state: MisbahaState }): ReactNode {
  const { t, formatter } = useLocale();
  const [size, handleLayout] = useElementSize();
  const stage = useMemo(() => size && measureStage(size), [size]);
  const material = getBeadMaterial(state.styleId);
  const { motion, countBead } = useBeadCounter(state);
  const gesture = useBeadGesture(motion, stage, countBead);

  const { countInRound, completedRoundCount } = getRoundProgress(state);
  const spokenValue = formatter.joinDetails(
    t('misbaha.spokenCount', { current: countInRound, target: state.target }),
    ...(completedRoundCount > 0 ? [t('misbaha.roundCount', { count: completedRoundCount })] : []),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        accessibilityLabel={t('misbaha.counter')}
        accessibilityHint={t('misbaha.counterHint')}
        aria-valuetext={spokenValue}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          // An adjustable view also receives the system's decrement action.
          if (nativeEvent.actionName !== 'decrement') countBead();
        }}
        className="flex-1"
      >
        <CountDisplay state={state} />
        <View testID="misbaha-stage" onLayout={handleLayout} className="flex-1">
          <StageGlow />
          {/* Inline requires evaluate three here, after the first layout, so the screen opens without waiting. */}
          {stage && (
            <SceneBoundary fallback={<FlatStrand material={material} />}>
              <StrandScene material={material} stage={stage} motion={motion} />
            </SceneBoundary>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
