import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      accessibilityLabel={accessibilityLabel}
      className="flex-row rounded-card bg-track px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1"
          >
            <View
              className={`grow justify-center rounded-[20px] px-1 py-1.5 ${isSelected ? 'bg-thumb' : 'bg-transparent'}`}
              style={isSelected ? { boxShadow: SHADOWS.card } : undefined}
            >
              <Text
                size={14}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'foreground' : 'muted'}
                align="center"
                maxScale={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
