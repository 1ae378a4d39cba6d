import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SHADOWS, type ColorToken } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { calculateQibla, type Coordinates } from '@/src/core/domain/qibla/calculateQibla';

export interface Fact {
  value: string;
  label: string;
  color?: ColorToken;
}

/** Returns the bearing and the distance, which need no sensor. */
export function useQiblaFacts(coordinates: Coordinates): [bearing: Fact, distance: Fact] {
  const { t, formatter } = useLocale();
  const { bearing, distanceKm } = calculateQibla(coordinates);
  const distance = formatter.formatNumber(distanceKm, distanceKm < 10 ? 1 : 0);
  return [
    { value: t('qibla.degrees', { degrees: Math.round(bearing) % 360 }), label: t('qibla.facts.bearing') },
    { value: t('qibla.kilometres', { distance }), label: t('qibla.facts.distance') },
  ];
}

export function FactTiles({ facts }: { facts: Fact[] }): ReactNode {
  const { formatter } = useLocale();
  const isLargeText = useLargeText();
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      {facts.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={formatter.joinDetails(value, label)}
          className={`rounded-control bg-surface px-1 py-3 ${isLargeText ? '' : 'flex-1'}`}
          style={{ boxShadow: SHADOWS.card }}
        >
          <Text weight="semibold" color={color} align="center">
            {value}
          </Text>
          <Text size={13} color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
