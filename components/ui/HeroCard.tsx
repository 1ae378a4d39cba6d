import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';
import { createStarPath } from '@/src/core/domain/ornament/createStarPath';

const TILE_SIZE = 56;
const TILE_PATH = createStarPath(28, 28, 28) + createStarPath(28, 28, 15);

/** The teal card with the star lattice. Its content uses the `onHero` colours. */
export function HeroCard({ className = '', children, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  return (
    <View className={`overflow-hidden rounded-card bg-hero-start ${className}`} {...props}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`${id}-fill`} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
            <Pattern id={`${id}-stars`} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
              <Path d={TILE_PATH} fill="none" stroke={colors.onHero} strokeOpacity={0.07} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id}-fill)`} />
          <Rect width="100%" height="100%" fill={`url(#${id}-stars)`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
