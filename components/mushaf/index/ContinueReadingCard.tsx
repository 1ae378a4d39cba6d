import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContinueReading } from '@/hooks/mushaf/useContinueReading';

export function ContinueReadingCard(): ReactNode {
  const { title, description, openReader } = useContinueReading();
  return (
    <Touchable
      accessibilityLabel={`${title}, ${description}`}
      onPress={openReader}
      className="flex-row items-center gap-3 rounded-card bg-accent-tint p-4"
    >
      <View className="flex-1">
        <Text size={13} weight="medium" color="accent">
          {title}
        </Text>
        <Text weight="semibold">{description}</Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
        <Icon name="arrow-right" color="onAccent" />
      </View>
    </Touchable>
  );
}
