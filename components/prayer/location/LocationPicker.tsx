import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useCitySearch, useCitySuggestions } from '@/hooks/prayer/useCities';
import { useLocationChoice } from '@/hooks/prayer/useLocationChoice';
import { useLocale } from '@/providers/LanguageProvider';
import { MAX_CITY_QUERY_LENGTH, MIN_CITY_QUERY_LENGTH } from '@/src/core/domain/prayer/city';
import type { PrayerLocation } from '@/src/core/domain/prayer/prayerSettings';

import { CityList } from './CityList';
import { GpsButton } from './GpsButton';

interface ChoiceProps {
  onChoose(location: PrayerLocation): void;
}

function CityMatches({ query, onChoose }: ChoiceProps & { query: string }): ReactNode {
  const { t } = useLocale();
  return (
    <QueryView query={useCitySearch(query)} placeholder={null}>
      {(cities) =>
        cities.length > 0 ? (
          <CityList cities={cities} onChoose={onChoose} />
        ) : (
          <EmptyState
            icon="search"
            title={t('prayer.location.noMatches.title')}
            message={t('prayer.location.noMatches.message')}
          />
        )
      }
    </QueryView>
  );
}

function CitySuggestions({ onChoose }: ChoiceProps): ReactNode {
  const { t } = useLocale();
  const cities = useCitySuggestions().data ?? [];
  return <CityList title={t('prayer.location.suggestions')} cities={cities} onChoose={onChoose} />;
}

interface LocationPickerProps {
  hasSuggestions: boolean;
  onSaved?(location: PrayerLocation): void;
}

/** City search and GPS. A choice is saved at once. */
export function LocationPicker({ hasSuggestions, onSaved }: LocationPickerProps): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const choice = useLocationChoice((location) => {
    Keyboard.dismiss();
    setQuery('');
    onSaved?.(location);
  });
  const isSearching = query.trim().length >= MIN_CITY_QUERY_LENGTH;

  return (
    <View className="gap-3">
      <SearchField
        accessibilityLabel={t('prayer.location.searchLabel')}
        placeholder={t('prayer.location.searchLabel')}
        maxLength={MAX_CITY_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {isSearching ? (
        <CityMatches query={query} onChoose={choice.chooseLocation} />
      ) : (
        <>
          <GpsButton choice={choice} />
          {hasSuggestions && <CitySuggestions onChoose={choice.chooseLocation} />}
        </>
      )}
    </View>
  );
}
