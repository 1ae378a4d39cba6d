import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';
import type { SearchResult } from '@/src/core/application/search/listSearchResults';
import { createExcerpt } from '@/src/core/domain/search/createExcerpt';

const QURAN_TEXT_SIZE = 22;

function Ellipsis(): ReactNode {
  return (
    <Text typeface="dhikr" size={QURAN_TEXT_SIZE} color="muted">
      {' … '}
    </Text>
  );
}

export const SearchResultCard = memo(function SearchResultCard({
  result,
}: {
  result: SearchResult;
}): ReactNode {
  const { t, formatter } = useLocale();
  const { ayah, wordIndexes } = result;
  const { segments, isStartOmitted, isEndOmitted } = createExcerpt(ayah.words, wordIndexes);
  const title = formatter.formatAyah(ayah);
  const pageText = t('common.page', { page: ayah.page });
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${pageText}, ${ayah.textPlain}`}
      onPress={() => openAyah(ayah, wordIndexes)}
      className="mb-2 gap-1 px-4 pb-3 pt-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size={14} weight="semibold" color="accent">
          {title}
        </Text>
        <Text size={13} color="muted">
          {pageText}
        </Text>
      </View>
      <Text typeface="quran" size={QURAN_TEXT_SIZE}>
        {isStartOmitted && <Ellipsis />}
        {segments.map(({ text, isMatch }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {isMatch ? (
              <Text testID="search-match" typeface="quran" size={QURAN_TEXT_SIZE} className="bg-accent-soft">
                {text}
              </Text>
            ) : (
              text
            )}
          </Fragment>
        ))}
        {isEndOmitted && <Ellipsis />}
      </Text>
    </TouchableCard>
  );
});
