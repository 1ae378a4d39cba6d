import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchResultList } from '@/components/search/SearchResultList';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSearch } from '@/hooks/search/useSearch';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

const SPELLINGS = ['plain', 'uthmani'] as const;

export default function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const spelling = usePreference('searchSpelling');
  const updatePreferences = useUpdatePreferences();
  const search = useSearch(query, spelling);
  return (
    <Screen>
      <StackHeader title={t('search.title')} />
      <View className="gap-2 px-4 pb-1">
        <SearchField
          autoFocus
          accessibilityLabel={t('search.field')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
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
