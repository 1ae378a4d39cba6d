import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SurahName } from '@/components/mushaf/SurahName';
import { TouchableCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useContinueReading } from '@/hooks/mushaf/useContinueReading';
import { useLargeText } from '@/hooks/useLargeText';

export function ResumeReadingCard(): ReactNode {
  const { title, description, surah, openReader } = useContinueReading();
  const isLargeText = useLargeText();
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${description}`}
      onPress={openReader}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconBadge icon="book-open" />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text size={13} color="muted">
          {description}
        </Text>
      </View>
      {!isLargeText && <SurahName surah={surah} color="accent" />}
    </TouchableCard>
  );
}
