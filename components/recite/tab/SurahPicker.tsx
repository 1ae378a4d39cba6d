import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { findSurahs } from '@/src/core/domain/quran/findSurahs';
import { MAX_DESTINATION_LENGTH } from '@/src/core/domain/quran/parseDestination';
import { getSurah, SURAHS } from '@/src/core/domain/quran/quranIndex';
import type { AyahRange } from '@/src/core/domain/quran/types';
import { parseInteger } from '@/src/core/domain/text/normalizeText';

import { IntervalForm } from './IntervalForm';
import { SurahName } from '../../mushaf/SurahName';

function listSurahs(query: string): number[] {
  const numbers = SURAHS.map(({ number }) => number);
  if (query.trim() === '') return numbers;
  const typedNumber = parseInteger(query);
  return typedNumber === null ? findSurahs(query) : numbers.filter((number) => number === typedNumber);
}

function SurahRow({ surah, onPress }: { surah: number; onPress(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  return (
    <ListRow
      title={formatter.formatSurahName(surah)}
      subtitle={t('common.ayahCount', { count: getSurah(surah).ayahCount })}
      leading={<NumberBadge value={surah} />}
      trailing={!isLargeText && <SurahName surah={surah} />}
      onPress={onPress}
    />
  );
}

/** Asks for a surah, then for its ayahs. */
export function SurahPicker({ onSelect }: { onSelect(range: AyahRange): void }): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [surah, setSurah] = useState<number | null>(null);

  if (surah !== null) {
    const { ayahCount } = getSurah(surah);
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 8, padding: 2 }}>
        <SurahRow surah={surah} onPress={() => setSurah(null)} />
        <IntervalForm
          labels={{ from: t('recite.picker.fromAyah'), to: t('recite.picker.toAyah') }}
          initialFrom={1}
          initialTo={ayahCount}
          maximum={ayahCount}
          onSubmit={(from, to) => onSelect({ from: { surah, ayah: from }, to: { surah, ayah: to } })}
        />
        <Button label={t('recite.picker.otherSurah')} variant="plain" onPress={() => setSurah(null)} />
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        accessibilityLabel={t('recite.picker.searchSurah')}
        placeholder={t('recite.picker.searchSurah')}
        maxLength={MAX_DESTINATION_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={listSurahs(query)}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 2 }}
        renderItem={({ item }) => <SurahRow surah={item} onPress={() => setSurah(item)} />}
        ListEmptyComponent={
          <Text size={14} color="muted" className="px-1">
            {t('recite.picker.noSurah')}
          </Text>
        }
      />
    </>
  );
}
