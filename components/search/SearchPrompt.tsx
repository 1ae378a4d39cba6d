import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import type { Spelling } from '@/src/core/domain/search/types';

const EXAMPLE_WORDS: Record<Spelling, string[]> = {
  plain: ['الصلاة', 'الصابرين'],
  uthmani: ['الصلوة', 'الحيوة'],
};
const EXAMPLE_SURAH = 18;
const EXAMPLE_AYAH = { surah: 2, ayah: 255 };

export function SearchPrompt({
  spelling,
  onSelect,
}: {
  spelling: Spelling;
  onSelect(query: string): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const examples = [
    ...EXAMPLE_WORDS[spelling],
    formatter.formatSurahName(EXAMPLE_SURAH),
    formatter.formatAyah(EXAMPLE_AYAH),
  ];
  return (
    <View>
      <EmptyState icon="search" title={t('search.prompt.title')} message={t(`search.prompt.${spelling}`)} />
      <Text size={13} color="muted" align="center">
        {t('search.prompt.examples')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2 pt-1">
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </View>
    </View>
  );
}
