import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AdhkarIndex } from '@/components/adhkar/AdhkarIndex';
import { SearchResults } from '@/components/adhkar/SearchResults';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { openReminders } from '@/hooks/adhkar/hisnLinks';
import { useChapters } from '@/hooks/adhkar/useHisn';
import { useLocale } from '@/providers/LanguageProvider';
import { MAX_HISN_QUERY_LENGTH } from '@/src/core/domain/adhkar/searchHisn';

export default function AdhkarScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.adhkar')}
        subtitle={t('adhkar.book')}
        actions={
          <IconButton icon="bell" accessibilityLabel={t('adhkar.reminders.title')} onPress={openReminders} />
        }
      />
      <View className="px-4 pb-2">
        <SearchField
          accessibilityLabel={t('adhkar.search.field')}
          placeholder={t('adhkar.search.field')}
          maxLength={MAX_HISN_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <QueryView query={useChapters()}>
        {(chapters) =>
          query.trim() === '' ? (
            <AdhkarIndex chapters={chapters} />
          ) : (
            <SearchResults chapters={chapters} query={query} />
          )
        }
      </QueryView>
    </Screen>
  );
}
