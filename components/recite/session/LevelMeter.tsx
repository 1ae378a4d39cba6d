import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import type { ReadonlyStore } from '@/src/core/application/Store';

const BAR_HEIGHTS = [8, 14, 22, 16, 30, 36, 24, 14, 26, 18, 12, 8];
const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;
const BUFFER_DURATION_MS = 100;

function LevelBar({ level, height }: { level: SharedValue<number>; height: number }): ReactNode {
  const { colors } = useTheme();
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.max(level.get(), MIN_BAR_HEIGHT / height) }],
  }));
  return (
    <Animated.View
      style={[
        { width: BAR_WIDTH, height, borderRadius: BAR_WIDTH, backgroundColor: colors.accent },
        barStyle,
      ]}
    />
  );
}

/** Follows `store` through a shared value, so that the input level renders nothing again. */
export function LevelMeter({ store }: { store: ReadonlyStore<number> }): ReactNode {
  const { t } = useLocale();
  const level = useSharedValue(0);
  useEffect(
    () => store.subscribe(() => level.set(withTiming(store.getState(), { duration: BUFFER_DURATION_MS }))),
    [level, store],
  );
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('recite.inputLevel')}
      className="flex-1 flex-row items-center justify-center gap-[3px] overflow-hidden"
    >
      {BAR_HEIGHTS.map((height, index) => (
        <LevelBar key={index} level={level} height={height} />
      ))}
    </View>
  );
}
