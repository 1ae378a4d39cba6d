import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeGuidance } from '@/hooks/qibla/describeGuidance';
import { useAnimatedHeading } from '@/hooks/qibla/useAnimatedHeading';
import { useQiblaFeedback } from '@/hooks/qibla/useQiblaFeedback';
import { useQiblaTracker } from '@/hooks/qibla/useQiblaTracker';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';
import type { QiblaTracker, QiblaTrackerState } from '@/src/core/application/qibla/QiblaTracker';
import type { Coordinates } from '@/src/core/domain/qibla/calculateQibla';

import { FactTiles, useQiblaFacts, type Fact } from './FactTiles';
import { Instruction } from './Instruction';
import { QiblaDial } from './QiblaDial';

function getHintName({
  heading,
  isTilted,
  isAligned,
}: QiblaTrackerState): 'tilted' | 'waiting' | 'aligned' | 'turning' {
  if (isTilted) return 'tilted';
  if (heading === null) return 'waiting';
  return isAligned ? 'aligned' : 'turning';
}

/** The only part that renders as the phone turns, once per whole degree. */
function Guidance({ tracker }: { tracker: QiblaTracker }): ReactNode {
  const { t } = useLocale();
  const title = useStore(tracker, (state) => describeGuidance(t, state, tracker.bearing));
  const hintName = useStore(tracker, getHintName);
  return (
    <Instruction
      title={title}
      hint={t(`qibla.hints.${hintName}`)}
      color={hintName === 'aligned' ? 'accent' : 'foreground'}
    />
  );
}

function CompassDial({ tracker }: { tracker: QiblaTracker }): ReactNode {
  const heading = useAnimatedHeading(tracker);
  const isAligned = useStore(tracker, (state) => state.isAligned);
  const isDimmed = useStore(tracker, (state) => state.isTilted || state.heading === null);
  useQiblaFeedback(tracker);
  return (
    <QiblaDial
      heading={heading}
      bearing={tracker.bearing}
      mode="compass"
      isAligned={isAligned}
      isDimmed={isDimmed}
    />
  );
}

interface CompassModeProps {
  coordinates: Coordinates;
  onUseSun(): void;
}

export function CompassMode({ coordinates, onUseSun }: CompassModeProps): ReactNode {
  const { t } = useLocale();
  const tracker = useQiblaTracker(coordinates);
  const isAvailable = useStore(tracker, (state) => state.isAvailable);
  const accuracy = useStore(tracker, (state) => state.accuracy);
  const facts = useQiblaFacts(coordinates);
  const sunAction: Action = { label: t('qibla.useSun'), onPress: onUseSun };

  if (!isAvailable) {
    return (
      <>
        <EmptyState
          icon="mc:compass-off-outline"
          title={t('qibla.noCompass.title')}
          message={t('qibla.noCompass.message')}
          action={sunAction}
        />
        <FactTiles facts={facts} />
      </>
    );
  }

  const isUnreliable = accuracy === 'low' || accuracy === 'unknown';
  const accuracyFact: Fact = {
    value: t(`qibla.accuracy.${accuracy ?? 'unknown'}`),
    label: t('qibla.facts.accuracy'),
    color: isUnreliable ? 'warning' : 'foreground',
  };
  return (
    <>
      {isUnreliable && (
        <Banner
          tone="warning"
          title={t(`qibla.banner.${accuracy}.title`)}
          message={t(`qibla.banner.${accuracy}.message`)}
          action={sunAction}
        />
      )}
      <View className="grow justify-evenly gap-2">
        <CompassDial tracker={tracker} />
        <Guidance tracker={tracker} />
      </View>
      <FactTiles facts={[...facts, accuracyFact]} />
    </>
  );
}
