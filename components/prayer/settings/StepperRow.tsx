import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';

const SIGNS = ['\u2212', '', '+'];

interface StepperRowProps {
  label: string;
  description: string;
  value: number;
  /** `value` stays from `-limit` to `limit`. */
  limit: number;
  decreaseLabel: string;
  increaseLabel: string;
  /** Receives a function to apply to the stored value, so that quick presses all count. */
  onStep(getNextValue: (storedValue: number) => number): void;
}

export function StepperRow({
  label,
  description,
  value,
  limit,
  decreaseLabel,
  increaseLabel,
  onStep,
}: StepperRowProps): ReactNode {
  const { formatter } = useLocale();
  const isLargeText = useLargeText();
  return (
    <View className={isLargeText ? 'gap-1 py-2' : 'flex-row items-center gap-3 py-2'}>
      <View accessible className={isLargeText ? '' : 'flex-1'}>
        <Text weight="medium">{label}</Text>
        <Text size={13} color="muted" isTabular>
          {description}
        </Text>
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon="minus"
          variant="tinted"
          accessibilityLabel={decreaseLabel}
          isDisabled={value <= -limit}
          onPress={() => onStep((storedValue) => Math.max(-limit, storedValue - 1))}
        />
        <Text
          aria-live="polite"
          weight="semibold"
          color={value === 0 ? 'muted' : 'accent'}
          align="center"
          isTabular
          className={isLargeText ? 'flex-1' : 'w-14'}
        >
          {SIGNS[Math.sign(value) + 1] + formatter.formatDigits(Math.abs(value))}
        </Text>
        <IconButton
          icon="plus"
          variant="tinted"
          accessibilityLabel={increaseLabel}
          isDisabled={value >= limit}
          onPress={() => onStep((storedValue) => Math.min(limit, storedValue + 1))}
        />
      </View>
    </View>
  );
}
