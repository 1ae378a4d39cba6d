import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { openAyah } from '@/hooks/mushaf/readerLinks';
import type { SearchResult } from '@/src/core/application/search/listSearchResults';
import { RESULT_WORD_COUNT } from '@/src/core/domain/search/createExcerpt';

import { AyahCard } from './AyahCard';
import { AyahExcerpt } from './AyahExcerpt';

export const SearchResultCard = memo(function SearchResultCard({
  result,
}: {
  result: SearchResult;
}): ReactNode {
  const { ayah, wordIndexes } = result;
  return (
    <View className="pb-2">
      <AyahCard ayah={ayah} onPress={() => openAyah(ayah, wordIndexes)}>
        <AyahExcerpt words={ayah.words} matchedIndexes={wordIndexes} wordCount={RESULT_WORD_COUNT} />
      </AyahCard>
    </View>
  );
});
