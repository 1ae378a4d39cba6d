import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useCardCounts } from '@/hooks/words/wordCardQueries';
import { useLocale } from '@/providers/LanguageProvider';

export function MyWordsLink(): ReactNode {
  const { t } = useLocale();
  const { totalCount = 0, dueCount = 0 } = useCardCounts().data ?? {};

  function describeCards(): string {
    if (dueCount > 0) return t('words.dueCount', { count: dueCount });
    return t(totalCount > 0 ? 'words.nothingDue' : 'words.description');
  }

  return (
    <TouchableCard
      accessibilityLabel={`${t('words.title')}, ${describeCards()}`}
      onPress={() => router.navigate('/my-words')}
      className="flex-row items-center gap-3 p-4"
    >
      <IconBadge icon="layers" />
      <View className="flex-1">
        <Text weight="semibold">{t('words.title')}</Text>
        <Text
          size={13}
          weight={dueCount > 0 ? 'medium' : 'regular'}
          color={dueCount > 0 ? 'accent' : 'muted'}
        >
          {describeCards()}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </TouchableCard>
  );
}
