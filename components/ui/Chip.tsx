import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress(): void;
}

/** A short choice or suggestion. Lay chips out in a wrapping row with a horizontal gap. */
export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View className={`rounded-full px-4 py-2 ${isSelected ? 'bg-accent' : 'bg-accent-tint'}`}>
        <Text size={14} weight="medium" color={isSelected ? 'onAccent' : 'accent'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
