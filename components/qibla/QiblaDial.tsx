import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { createTurnSectorPath, DIAL_EXTENT, getDialPoint } from './dialGeometry';
import { DialFace, DialLayer, DialRose, QiblaNeedle, SunAndShadow } from './dialLayers';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const LABEL_RADIUS = 104;
const LABEL_SIZE = 56;

interface CardinalLabelProps {
  index: number;
  dialSize: number;
  heading: SharedValue<number>;
}

/** Travels with the rose and stays upright. */
function CardinalLabel({ index, dialSize, heading }: CardinalLabelProps): ReactNode {
  const { t } = useLocale();
  const point = CARDINAL_POINTS[index];
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getDialPoint(index * 90 - heading.get(), (LABEL_RADIUS * dialSize) / DIAL_EXTENT);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[{ position: 'absolute', width: LABEL_SIZE }, positionStyle]}>
      <Text size={14} weight="bold" color={point === 'north' ? 'error' : 'muted'} align="center" maxScale={1}>
        {t(`qibla.cardinal.${point}`)}
      </Text>
    </Animated.View>
  );
}

interface QiblaDialProps {
  mode: 'compass' | 'sun';
  /** The true bearing that is at the top of the dial. */
  heading: SharedValue<number>;
  bearing: number;
  isAligned?: boolean;
  /** Fades the dial while its heading cannot be trusted. */
  isDimmed?: boolean;
}

/** Turns on the UI thread and never mirrors. */
export function QiblaDial({
  mode,
  heading,
  bearing,
  isAligned = false,
  isDimmed = false,
}: QiblaDialProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 32, height * 0.43, 440);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const sectorProps = useAnimatedProps(() => ({ d: createTurnSectorPath(heading.get(), bearing) }));

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`qibla.dial.${mode}`)}
      className="items-center justify-center self-center overflow-hidden"
      style={{ width: size, height: size, direction: 'ltr', opacity: isDimmed ? 0.35 : 1 }}
    >
      <DialLayer>
        <DialFace isAligned={isAligned} />
        <AnimatedPath animatedProps={sectorProps} fill={colors.accent} fillOpacity={0.13} />
      </DialLayer>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialRose hasOrnament={mode === 'compass'} />
      </Animated.View>
      {mode === 'sun' ? (
        <SunAndShadow />
      ) : (
        CARDINAL_POINTS.map((point, index) => (
          <CardinalLabel key={point} index={index} dialSize={size} heading={heading} />
        ))
      )}
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <QiblaNeedle bearing={bearing} />
      </Animated.View>
    </View>
  );
}
