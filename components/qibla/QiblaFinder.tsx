import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/providers/LanguageProvider';
import { calculateQibla, type Coordinates } from '@/src/core/domain/qibla/calculateQibla';

import { CompassMode } from './CompassMode';
import { SunMode } from './SunMode';

const MODES = ['compass', 'sun'] as const;

export function QiblaFinder({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const { t } = useLocale();
  const [mode, setMode] = useState<(typeof MODES)[number]>('compass');

  if (calculateQibla(coordinates).isAtKaaba) {
    return (
      <EmptyState
        icon="map-pin"
        title={t('qibla.atKaaba.title')}
        message={t('qibla.atKaaba.message')}
        action={{ label: t('qibla.updateLocation'), onPress: () => router.navigate('/location') }}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('qibla.modes.label')}
        options={MODES.map((value) => ({ value, label: t(`qibla.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'compass' ? (
        <CompassMode coordinates={coordinates} onUseSun={() => setMode('sun')} />
      ) : (
        <SunMode coordinates={coordinates} onUseCompass={() => setMode('compass')} />
      )}
    </>
  );
}
