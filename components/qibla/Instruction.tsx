import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';

interface InstructionProps {
  title: string;
  hint: string;
  color?: ColorToken;
}

export function Instruction({ title, hint, color }: InstructionProps): ReactNode {
  return (
    <View className="gap-1 px-2">
      <Text size={24} weight="bold" color={color} align="center" maxScale={1.5} isTabular>
        {title}
      </Text>
      <Text size={14} color="muted" align="center">
        {hint}
      </Text>
    </View>
  );
}
