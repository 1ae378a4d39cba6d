import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';
import type { RibbonKind } from '@/src/core/domain/library/ribbon';

const RIBBON_COLORS: Record<RibbonKind, ColorToken> = {
  wird: 'ribbonWird',
  memorisation: 'ribbonMemorisation',
  review: 'ribbonReview',
  recitation: 'ribbonRecitation',
};

const STROKE_WIDTH = 1.5;

interface RibbonMarkProps {
  kind: RibbonKind;
  /** A ribbon that is not placed is an outline. */
  isPlaced?: boolean;
  width?: number;
  height?: number;
}

export function RibbonMark({ kind, isPlaced = true, width = 16, height = 24 }: RibbonMarkProps): ReactNode {
  const color = useTheme().colors[RIBBON_COLORS[kind]];
  const inset = STROKE_WIDTH / 2;
  const bottom = height - inset;
  const notch = bottom - width * 0.36;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M${inset} ${inset}H${width - inset}V${bottom}L${width / 2} ${notch}L${inset} ${bottom}Z`}
        fill={isPlaced ? color : 'none'}
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
