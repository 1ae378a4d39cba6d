import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Translate } from '@/locales/getTranslate';
import { useLocale } from '@/providers/LanguageProvider';
import type { StepPosition } from '@/src/core/domain/adhkar/counter';

const COUNTER_HEIGHT = 56;

function formatPosition({ stepCount, stepTarget }: StepPosition, t: Translate): string {
  if (stepCount === 0) return t('adhkar.repeatCount', { count: stepTarget });
  if (stepTarget === 1) return t('common.done');
  return t('adhkar.countOfTotal', { done: stepCount, total: stepTarget });
}

export function CounterButton({ position, onPress }: { position: StepPosition; onPress(): void }): ReactNode {
  const { t } = useLocale();
  const { stepCount, stepTarget } = position;
  const isComplete = stepCount === stepTarget;
  const value = formatPosition(position, t);
  return (
    <Touchable
      accessibilityLabel={t('adhkar.counter.label', { value })}
      aria-live="polite"
      onPress={isComplete ? undefined : onPress}
      className={`flex-1 flex-row items-center justify-center gap-2 overflow-hidden rounded-control px-3 py-2 ${isComplete ? 'bg-accent' : 'bg-accent-tint'}`}
      style={{ minHeight: COUNTER_HEIGHT }}
    >
      {isComplete ? (
        <Icon name="check" color="onAccent" />
      ) : (
        <View className="flex-row" style={StyleSheet.absoluteFill}>
          <View className="bg-accent-soft" style={{ width: `${(100 * stepCount) / stepTarget}%` }} />
        </View>
      )}
      <Text
        weight="semibold"
        color={isComplete ? 'onAccent' : 'accent'}
        align="center"
        isTabular
        className="shrink"
      >
        {value}
      </Text>
    </Touchable>
  );
}
