import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useElementSize, type Size } from '@/hooks/useElementSize';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import type { SkyArc } from '@/src/core/domain/prayer/skyArc';

const MARGIN = 24;
const CRESCENT_PATH = 'M-1 -10A10 10 0 1 0 10 1A8 8 0 0 1 -1 -10Z';

interface Point {
  x: number;
  y: number;
}

/** Returns the point at `position`, from 0 to 1, of a parabola that stands on the horizon. */
function getArcPoint({ width, height }: Size, position: number): Point {
  return {
    x: MARGIN + position * (width - 2 * MARGIN),
    y: height - MARGIN - 4 * position * (1 - position) * (height - 2 * MARGIN),
  };
}

/** A part of a parabola is a quadratic curve, whose control point follows from its ends and its middle. */
function createArcPath(size: Size, startPosition: number, endPosition: number): string {
  const start = getArcPoint(size, startPosition);
  const middle = getArcPoint(size, (startPosition + endPosition) / 2);
  const end = getArcPoint(size, endPosition);
  return `M${start.x} ${start.y}Q${middle.x} ${2 * middle.y - (start.y + end.y) / 2} ${end.x} ${end.y}`;
}

function ArcShapes({ arc, size }: { arc: SkyArc; size: Size }): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocale();
  // Time runs in the reading direction.
  const orientPosition = (position: number): number => (direction === 'rtl' ? 1 - position : position);
  const current = orientPosition(arc.position);
  const body = getArcPoint(size, current);
  const horizonY = size.height - MARGIN;

  return (
    <Svg width={size.width} height={size.height}>
      <Line x1={0} y1={horizonY} x2={size.width} y2={horizonY} stroke={colors.onHero} strokeOpacity={0.25} />
      <Path
        d={createArcPath(size, current, orientPosition(1))}
        fill="none"
        stroke={colors.onHero}
        strokeOpacity={0.4}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <Path
        d={createArcPath(size, orientPosition(0), current)}
        fill="none"
        stroke={colors.heroGold}
        strokeWidth={2.5}
      />
      {arc.markerPositions.map((position, index) => {
        const { x, y } = getArcPoint(size, orientPosition(position));
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={position <= arc.position ? colors.heroGold : colors.onHero}
          />
        );
      })}
      <G transform={`translate(${body.x} ${body.y})`}>
        {arc.isDaytime ? (
          <>
            <Circle r={17} fill={colors.sun} fillOpacity={0.3} />
            <Circle r={9.5} fill={colors.sun} />
          </>
        ) : (
          <>
            <Circle r={17} fill={colors.heroEnd} />
            <Path d={CRESCENT_PATH} fill={colors.heroGold} />
          </>
        )}
      </G>
    </Svg>
  );
}

/** Fills its parent with the sun's path by day, and with the night's progress after Maghrib. */
export function SkyArcDrawing({ arc }: { arc: SkyArc }): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <ArcShapes arc={arc} size={size} />}
    </View>
  );
}
