import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';
import type { Rectangle } from '@/src/core/domain/mushaf/layoutPage';
import { createStarPath } from '@/src/core/domain/ornament/createStarPath';

import { InsetRect } from './InsetRect';

const BORDER_WIDTH_RATIO = 0.062;

/** Returns evenly spaced positions from `start` to `end`, about `spacing` apart. */
function distributePositions(start: number, end: number, spacing: number): number[] {
  const gapCount = Math.round((end - start) / spacing);
  return Array.from({ length: gapCount + 1 }, (_, index) => start + ((end - start) * index) / gapCount);
}

function createBorderStars(width: number, height: number, border: number, radius: number): string {
  const inset = border / 2;
  const columns = distributePositions(inset, width - inset, border * 0.86);
  const rows = distributePositions(inset, height - inset, border * 0.86).slice(1, -1);
  return [
    ...columns.flatMap((x) => [createStarPath(x, inset, radius), createStarPath(x, height - inset, radius)]),
    ...rows.flatMap((y) => [createStarPath(inset, y, radius), createStarPath(width - inset, y, radius)]),
  ].join('');
}

function createMedallions(width: number, centerYs: number[], radius: number): string {
  return centerYs
    .flatMap((y) => [
      createStarPath(width / 2, y, radius),
      createStarPath(width / 2, y, radius * 0.66),
      ...[-1, 1].flatMap((side) => [
        createStarPath(width / 2 + side * radius * 1.8, y, radius * 0.42),
        `M${width / 2 + side * radius * 2.5} ${y}H${width / 2 + side * width * 0.36}`,
      ]),
    ])
    .join('');
}

/** The illuminated border of Al-Fatihah and the opening of Al-Baqarah. */
export const OpeningFrame = memo(function OpeningFrame({ left, top, width, height }: Rectangle): ReactNode {
  const { colors } = useTheme();
  const border = width * BORDER_WIDTH_RATIO;
  const medallionOffset = border + height * 0.08;
  const medallionYs = [medallionOffset, height - medallionOffset];
  return (
    <View style={{ position: 'absolute', left, top }}>
      <Svg width={width} height={height}>
        <G stroke={colors.ornament}>
          <InsetRect
            width={width}
            height={height}
            inset={0.75}
            rx={4}
            fill={colors.ornamentFill}
            strokeWidth={1.4}
          />
          <InsetRect width={width} height={height} inset={border} fill={colors.paper} strokeWidth={1.2} />
          <InsetRect width={width} height={height} inset={border + 3} fill="none" strokeWidth={0.5} />
          <Path
            d={createBorderStars(width, height, border, border * 0.38)}
            fill={colors.paper}
            strokeWidth={0.7}
          />
          <Path
            d={createMedallions(width, medallionYs, border * 0.95)}
            fill={colors.ornamentFill}
            strokeWidth={0.8}
          />
        </G>
        <Path
          d={
            createBorderStars(width, height, border, border * 0.14) +
            medallionYs.map((y) => createStarPath(width / 2, y, border * 0.3)).join('')
          }
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
});
