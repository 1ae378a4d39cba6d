import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';

import { Text } from './Text';

export function NumberBadge({ value }: { value: number }): ReactNode {
  const { formatter } = useLocale();
  return (
    <View className="h-12 w-12 items-center justify-center rounded-control bg-control">
      <Text weight="semibold" color="accent" maxScale={1.3} isTabular>
        {formatter.formatDigits(value)}
      </Text>
    </View>
  );
}
