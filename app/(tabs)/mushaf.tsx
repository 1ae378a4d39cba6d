import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ContinueReadingCard } from '@/components/mushaf/index/ContinueReadingCard';
import { PageRow, QuarterRow, SurahRow } from '@/components/mushaf/index/indexRows';
import { SearchLink } from '@/components/mushaf/index/SearchLink';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/providers/LanguageProvider';
import { PAGE_COUNT, QUARTER_COUNT, SURAH_COUNT } from '@/src/core/domain/quran/constants';

function createNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

const INDEXES = {
  surah: {
    numbers: createNumbers(SURAH_COUNT),
    renderItem: ({ item }: { item: number }) => <SurahRow surah={item} />,
  },
  juz: {
    numbers: createNumbers(QUARTER_COUNT),
    renderItem: ({ item }: { item: number }) => <QuarterRow quarter={item} />,
  },
  page: {
    numbers: createNumbers(PAGE_COUNT),
    renderItem: ({ item }: { item: number }) => <PageRow page={item} />,
  },
};
const INDEX_KINDS = ['surah', 'juz', 'page'] as const;

export default function MushafScreen(): ReactNode {
  const { t } = useLocale();
  const [kind, setKind] = useState<(typeof INDEX_KINDS)[number]>('surah');
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.mushaf')}
        actions={
          <IconButton
            icon="bookmark"
            accessibilityLabel={t('mushaf.bookmarks')}
            onPress={() => router.navigate('/bookmarks')}
          />
        }
      />
      <ScreenList
        data={INDEXES[kind].numbers}
        renderItem={INDEXES[kind].renderItem}
        keyExtractor={(number) => `${kind} ${number}`}
        getItemType={() => kind}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SearchLink />
            <ContinueReadingCard />
            <SegmentedControl
              accessibilityLabel={t('mushaf.indexLabel')}
              options={INDEX_KINDS.map((value) => ({ value, label: t(`mushaf.index.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </View>
        }
      />
    </Screen>
  );
}
