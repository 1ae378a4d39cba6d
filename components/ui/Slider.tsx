import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { useControlDirection } from './useControlDirection';

interface SliderProps extends Omit<NativeSliderProps, 'style' | 'inverted' | 'ref'> {
  accessibilityLabel: string;
  /** The direction in which values grow. Defaults to the interface direction. */
  direction?: 'ltr' | 'rtl';
}

export function Slider({ direction, ...props }: SliderProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const nativeDirection = useControlDirection();
  const trackDirection = direction ?? locale.direction;
  return (
    <View style={{ direction: 'ltr' }}>
      <NativeSlider
        inverted={trackDirection !== nativeDirection}
        testID={`slider-${trackDirection}`}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={{ height: 44 }}
        tapToSeek
        {...props}
      />
    </View>
  );
}
