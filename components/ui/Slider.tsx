import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

interface SliderProps extends Omit<NativeSliderProps, 'style' | 'inverted' | 'ref'> {
  accessibilityLabel: string;
  /** The direction in which values grow. Defaults to the interface direction. */
  direction?: 'ltr' | 'rtl';
}

export function Slider({ direction, ...props }: SliderProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const { deviceLanguageCode } = useServices();
  const trackDirection = direction ?? locale.direction;
  // UIKit mirrors its slider on an Arabic iPhone, whatever the direction of the surrounding views.
  const nativeDirection = Platform.OS === 'ios' && deviceLanguageCode === 'ar' ? 'rtl' : 'ltr';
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
