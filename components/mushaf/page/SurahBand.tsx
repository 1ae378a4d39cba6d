import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';
import { createStarPath } from '@/src/core/domain/ornament/createStarPath';

import { InsetRect } from './InsetRect';
import { SurahName } from '../SurahName';

const CARTOUCHE_WIDTH_RATIO = 0.5;

function createCartouchePath(width: number, height: number): string {
  const left = (width * (1 - CARTOUCHE_WIDTH_RATIO)) / 2;
  const right = width - left;
  const [top, middle, bottom] = [5.5, height / 2, height - 5.5];
  const tip = height * 0.6;
  return [
    `M${left} ${middle}Q${left + tip * 0.25} ${top} ${left + tip} ${top}H${right - tip}`,
    `Q${right - tip * 0.25} ${top} ${right} ${middle}Q${right - tip * 0.25} ${bottom} ${right - tip} ${bottom}`,
    `H${left + tip}Q${left + tip * 0.25} ${bottom} ${left} ${middle}Z`,
  ].join('');
}

/** The ornamented frame that opens a surah. */
export const SurahBand = memo(function SurahBand({
  surah,
  width,
  height,
}: {
  surah: number;
  width: number;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  const sideWidth = (width * (1 - CARTOUCHE_WIDTH_RATIO)) / 2;
  const radius = Math.min(height * 0.3, sideWidth * 0.15);
  const stars = [
    { offset: sideWidth * 0.26, radius },
    { offset: sideWidth * 0.52, radius: radius * 0.58 },
    { offset: sideWidth * 0.78, radius },
  ].flatMap((star) => [star, { ...star, offset: width - star.offset }]);

  return (
    <View
      testID={`surah-band-${surah}`}
      style={{ width, height, alignItems: 'center', justifyContent: 'center' }}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G stroke={colors.ornament}>
          <InsetRect
            width={width}
            height={height}
            inset={0.75}
            rx={3}
            fill={colors.ornamentFill}
            strokeWidth={1.2}
          />
          <InsetRect width={width} height={height} inset={3.5} rx={1.5} fill="none" strokeWidth={0.5} />
          <Path
            d={
              createCartouchePath(width, height) +
              stars.map((star) => createStarPath(star.offset, height / 2, star.radius)).join('')
            }
            fill={colors.paper}
            strokeWidth={0.8}
          />
        </G>
        {stars.map((star) => (
          <Circle
            key={star.offset}
            cx={star.offset}
            cy={height / 2}
            r={star.radius * 0.24}
            fill={colors.ornament}
          />
        ))}
      </Svg>
      <View>
        <SurahName surah={surah} size={Math.min(height * 0.7, width * 0.08)} color="ink" hasSurahWord />
      </View>
    </View>
  );
});
