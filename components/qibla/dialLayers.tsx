import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';
import { createStarPath } from '@/src/core/domain/ornament/createStarPath';

import { createRayPath, DIAL_VIEW_BOX, FACE_RADIUS } from './dialGeometry';

const MINOR_TICKS = createRayPath(5, 134, 140);
const MAJOR_TICKS = createRayPath(30, 128, 140);
const STARS = createStarPath(0, 0, 76) + createStarPath(0, 0, 54);
const SUN_RAYS = createRayPath(45, 15, 19.5);

export function DialLayer({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

/** The disc, its rim, and the mark of the direction in which the user faces. */
export function DialFace({ isAligned }: { isAligned: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={FACE_RADIUS + 14} fill={isAligned ? colors.accent : colors.accentTint} />
      <Circle r={FACE_RADIUS} fill={colors.surface} />
      <Path d="M-8 -180H8L0 -168Z" fill={isAligned ? colors.accent : colors.foreground} />
    </>
  );
}

export function DialRose({ hasOrnament }: { hasOrnament: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <DialLayer>
      <Path d={MINOR_TICKS} stroke={colors.muted} strokeOpacity={0.45} />
      <Path d={MAJOR_TICKS} stroke={colors.muted} strokeWidth={2} />
      {hasOrnament && <Path d={STARS} fill="none" stroke={colors.ornament} strokeOpacity={0.45} />}
    </DialLayer>
  );
}

export function QiblaNeedle({ bearing }: { bearing: number }): ReactNode {
  const { colors } = useTheme();
  // The Kaaba is black and gold in both themes.
  const { surface: disc, ink: cloth } = PALETTES.light;
  const gold = PALETTES.dark.ornament;
  return (
    <DialLayer>
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -118L11 0H-11Z" fill={colors.accent} />
        <Path d="M0 -118L11 0H0Z" fill={cloth} fillOpacity={0.22} />
        <Circle r={14} fill={colors.accent} />
        <Circle r={5} fill={colors.surface} />
        <G transform="translate(0 -143)">
          <Circle r={22} fill={disc} stroke={colors.accent} strokeWidth={2} />
          <Rect x={-11} y={-11.5} width={22} height={23} rx={2} fill={cloth} />
          <Rect x={-11} y={-6} width={22} height={3.5} fill={gold} />
          <Rect x={2} y={2} width={5} height={9.5} fill={gold} />
        </G>
      </G>
    </DialLayer>
  );
}

/** A person seen from above with the sun behind them, and their shadow falling straight ahead. */
export function SunAndShadow(): ReactNode {
  const { colors } = useTheme();
  return (
    <DialLayer>
      <Path
        d="M0 122V18"
        stroke={colors.warning}
        strokeWidth={2}
        strokeDasharray={[1, 7]}
        strokeLinecap="round"
      />
      <G fill={colors.muted} opacity={0.7}>
        <Circle cy={-112} r={11} />
        <Path d="M-9 0L-13 -50L-18 -52L-19 -86Q-19 -98 -7 -99H7Q19 -98 19 -86L18 -52L13 -50L9 0H2L0 -44L-2 0Z" />
      </G>
      <G transform="translate(0 149)">
        <Circle r={26} fill={colors.warningTint} stroke={colors.sun} strokeWidth={2} />
        <Circle r={11} fill={colors.sun} stroke={colors.warning} strokeWidth={1.5} />
        <Path d={SUN_RAYS} stroke={colors.warning} strokeWidth={2} strokeLinecap="round" />
      </G>
    </DialLayer>
  );
}
