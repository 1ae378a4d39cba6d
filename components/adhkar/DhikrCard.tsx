import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDhikrCounter, useSetFavourite } from '@/hooks/adhkar/useDhikrProgress';
import { useLocale } from '@/providers/LanguageProvider';
import { findCurrentStep } from '@/src/core/domain/adhkar/counter';
import type { Dhikr } from '@/src/core/domain/adhkar/hisn';

import { CounterButton } from './CounterButton';
import { DhikrText } from './DhikrText';

interface DhikrCardProps {
  dhikr: Dhikr;
  header?: ReactNode;
  onComplete?(): void;
  onFavouriteRemoved?(): void;
}

/** One counter runs through all steps, so that the thumb stays where it is. The current step is framed. */
function DhikrSteps({ dhikr, currentIndex }: { dhikr: Dhikr; currentIndex: number | null }): ReactNode {
  if (dhikr.steps.length === 1) return <DhikrText step={dhikr.steps[0]} color="foreground" />;
  return dhikr.steps.map((step, index) => {
    const isCurrent = index === currentIndex;
    const isCounted = step.target > 0;
    const frameClasses = isCurrent ? 'border-accent' : 'border-border';
    return (
      <View key={index} className={isCounted ? `rounded-control border px-3 py-1 ${frameClasses}` : ''}>
        <DhikrText step={step} color={isCurrent || currentIndex === null ? 'foreground' : 'muted'} />
      </View>
    );
  });
}

export function DhikrCard({ dhikr, header, onComplete, onFavouriteRemoved }: DhikrCardProps): ReactNode {
  const { t, formatter } = useLocale();
  const { count, isFavourite, incrementCount } = useDhikrCounter(dhikr, onComplete);
  const setFavourite = useSetFavourite();
  const position = findCurrentStep(dhikr, count);
  const references = dhikr.ayahRanges.map((range) => formatter.formatAyahRange(range));
  if (dhikr.hadithCollection) {
    references.push(t('adhkar.narratedBy', { name: t(`adhkar.collections.${dhikr.hadithCollection}`) }));
  }

  return (
    <Card className="gap-2 p-4" testID={`dhikr-${dhikr.id}`}>
      {header}
      <DhikrSteps dhikr={dhikr} currentIndex={count < dhikr.target ? position.stepIndex : null} />
      {references.length > 0 && (
        <Text size={13} color="muted">
          {formatter.joinDetails(...references)}
        </Text>
      )}
      <View className="flex-row items-center gap-3 pt-1">
        <CounterButton position={position} onPress={incrementCount} />
        <IconButton
          icon={isFavourite ? 'mc:star' : 'mc:star-outline'}
          variant="control"
          color={isFavourite ? 'warning' : 'muted'}
          size={48}
          accessibilityLabel={t(isFavourite ? 'adhkar.favourites.remove' : 'adhkar.favourites.add')}
          onPress={() => setFavourite(dhikr, !isFavourite, isFavourite ? onFavouriteRemoved : undefined)}
        />
      </View>
    </Card>
  );
}
