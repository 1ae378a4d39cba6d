import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchResultList } from '@/components/search/SearchResultList';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { openDestination } from '@/hooks/mushaf/readerLinks';
import { useSearch } from '@/hooks/search/useSearch';
import { useLargeText } from '@/hooks/useLargeText';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

const SPELLINGS = ['plain', 'uthmani'] as const;

export default function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const spelling = usePreference('searchSpelling');
  const updatePreferences = useUpdatePreferences();
  const isLargeText = useLargeText();
  const search = useSearch(query, spelling);

  /** The return key follows a go-to row only when there are no results that it would hide. */
  function submitQuery(): void {
    const destination = search.data?.goTo?.destinations[0];
    if (destination && search.data?.matchCount === 0) openDestination(destination);
  }

  return (
    <Screen>
      <StackHeader title={t('search.title')} />
      <View className="gap-2 px-4 pb-1">
        <SearchField
          autoFocus
          accessibilityLabel={t('search.field')}
          placeholder={t(isLargeText ? 'search.title' : 'search.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
        <SegmentedControl
          accessibilityLabel={t('search.spellingLabel')}
          options={SPELLINGS.map((value) => ({ value, label: t(`search.spellings.${value}`) }))}
          value={spelling}
          onChange={(searchSpelling) => updatePreferences({ searchSpelling })}
        />
      </View>
      <QueryView query={search} placeholder={query === '' ? null : undefined}>
        {(outcome) => (
          <SearchResultList outcome={outcome} onLoadMore={search.loadMore} onSelectExample={setQuery} />
        )}
      </QueryView>
    </Screen>
  );
}
