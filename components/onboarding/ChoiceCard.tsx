import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Language } from '@/src/core/domain/preferences/preferences';

type ChoiceCardProps = PropsWithChildren<{
  label: string;
  typeface?: Language;
  isSelected: boolean;
  onPress(): void;
}>;

/** One choice of a radio group. `children` is its leading picture. */
export function ChoiceCard({ label, typeface, isSelected, onPress, children }: ChoiceCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-4 rounded-card border-2 p-3 pe-4 ${isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface'}`}
    >
      {children}
      <View className="flex-1 items-start">
        <Text size={18} weight="semibold" typeface={typeface} maxScale={1.6}>
          {label}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'mc:check-circle' : 'mc:circle-outline'}
        size={26}
        color={isSelected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
