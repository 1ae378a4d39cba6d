import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { useNow } from '@/providers/useClock';
import { calculateQibla, type Coordinates } from '@/src/core/domain/qibla/calculateQibla';
import { calculateSunGuide } from '@/src/core/domain/qibla/calculateSunGuide';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';

import { FactTiles, useQiblaFacts } from './FactTiles';
import { Instruction } from './Instruction';
import { QiblaDial } from './QiblaDial';

function describeTurn(turn: number): { side: 'left' | 'right' | 'ahead'; degrees: number } {
  const degrees = Math.round(Math.abs(turn));
  if (degrees === 0) return { side: 'ahead', degrees };
  return { side: turn > 0 ? 'right' : 'left', degrees };
}

interface SunModeProps {
  coordinates: Coordinates;
  onUseCompass(): void;
}

/** Needs no sensor: the top of the dial is the direction of the user's shadow. */
export function SunMode({ coordinates, onUseCompass }: SunModeProps): ReactNode {
  const { t } = useLocale();
  const { status, sunAzimuth, shadowBearing, turnFromSun, turnFromShadow } = calculateSunGuide(
    coordinates,
    useNow(MINUTE_MS),
  );
  const heading = useDerivedValue(() => shadowBearing);
  const [bearingFact, distanceFact] = useQiblaFacts(coordinates);

  if (status !== 'usable') {
    return (
      <>
        <EmptyState
          icon={status === 'belowHorizon' ? 'moon' : 'sun'}
          title={t(`qibla.sun.${status}.title`)}
          message={t(`qibla.sun.${status}.message`)}
          action={{ label: t('qibla.useCompass'), onPress: onUseCompass }}
        />
        <FactTiles facts={[bearingFact, distanceFact]} />
      </>
    );
  }

  const fromShadow = describeTurn(turnFromShadow);
  const fromSun = describeTurn(turnFromSun);
  return (
    <>
      <View className="grow justify-evenly gap-2">
        <QiblaDial heading={heading} bearing={calculateQibla(coordinates).bearing} mode="sun" />
        <Instruction
          title={t(`qibla.sun.fromShadow.${fromShadow.side}`, fromShadow)}
          hint={t(`qibla.sun.steps.${fromShadow.side}`, fromShadow)}
        />
      </View>
      <FactTiles
        facts={[
          {
            value: t('qibla.degrees', { degrees: Math.round(sunAzimuth) % 360 }),
            label: t('qibla.facts.sunAzimuth'),
          },
          { value: t(`qibla.sun.fromSun.${fromSun.side}`, fromSun), label: t('qibla.facts.sunToQibla') },
          { ...bearingFact, label: t('qibla.facts.qiblaBearing') },
        ]}
      />
      <Text size={13} color="muted" align="center">
        {t('qibla.sun.warning')}
      </Text>
    </>
  );
}
