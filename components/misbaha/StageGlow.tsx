import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

/** Sets onyx off from the dark background, and pearl from the light one. */
export const StageGlow = memo(function StageGlow(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-1 -1 2 2"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={1}
          gradientTransform="scale(1.9 1)"
        >
          <Stop offset={0} stopColor={colors.track} stopOpacity={0.95} />
          <Stop offset={0.45} stopColor={colors.track} stopOpacity={0.62} />
          <Stop offset={0.8} stopColor={colors.track} stopOpacity={0.13} />
          <Stop offset={1} stopColor={colors.track} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x={-1} y={-1} width={2} height={2} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
