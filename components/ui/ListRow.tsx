import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration inside the row's own touch target. */
  trailing?: ReactNode;
  /** A control of its own, which screen readers reach separately. */
  accessory?: ReactNode;
  onPress(): void;
}

/** The 72-point index row. It carries the gap to the next row. */
export function ListRow({ title, subtitle, leading, trailing, accessory, onPress }: ListRowProps): ReactNode {
  return (
    <View className="mb-2 flex-row items-center rounded-row bg-surface" style={{ boxShadow: SHADOWS.card }}>
      <Touchable
        accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 p-3"
        style={{ minHeight: 72 }}
      >
        {leading}
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {subtitle ? (
            <Text size={13} color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Touchable>
      {accessory && <View className="pe-2">{accessory}</View>}
    </View>
  );
}
