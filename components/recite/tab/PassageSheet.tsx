import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/providers/LanguageProvider';
import { getHizbPosition } from '@/src/core/domain/mushaf/describePage';
import { JUZ_COUNT, PAGE_COUNT, QUARTER_COUNT } from '@/src/core/domain/quran/constants';
import { getAyahPage, getJuzRange, getQuarterRange } from '@/src/core/domain/quran/quranIndex';
import type { AyahRange } from '@/src/core/domain/quran/types';
import { getPagesRange } from '@/src/core/domain/recitation/passageRange';

import { IntervalForm } from './IntervalForm';
import { SurahPicker } from './SurahPicker';

const KINDS = ['surah', 'page', 'quarter', 'juz'] as const;

interface PickerProps {
  /** The current passage, which gives the page field its first value. */
  range: AyahRange;
  onSelect(range: AyahRange): void;
}

interface Division {
  title: string;
  badge: number;
  range: AyahRange;
}

function DivisionList({
  count,
  getDivision,
  onSelect,
}: {
  count: number;
  getDivision(number: number): Division;
  onSelect(range: AyahRange): void;
}): ReactNode {
  const { formatter } = useLocale();
  return (
    <FlashList
      data={Array.from({ length: count }, (_, index) => index + 1)}
      keyExtractor={String}
      contentContainerStyle={{ padding: 2 }}
      renderItem={({ item }) => {
        const { title, badge, range } = getDivision(item);
        return (
          <ListRow
            title={title}
            subtitle={formatter.formatAyahRange(range)}
            leading={<NumberBadge value={badge} />}
            onPress={() => onSelect(range)}
          />
        );
      }}
    />
  );
}

function PassagePicker({ range, onSelect }: PickerProps): ReactNode {
  const { t } = useLocale();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('surah');

  function getQuarter(quarter: number): Division {
    const { hizb, part } = getHizbPosition(quarter);
    return {
      title: t(`mushaf.hizbQuarters.${part}`, { hizb }),
      badge: hizb,
      range: getQuarterRange(quarter),
    };
  }

  function getJuz(juz: number): Division {
    return { title: t('common.juz', { juz }), badge: juz, range: getJuzRange(juz) };
  }

  return (
    <View className="flex-1 gap-3">
      <SegmentedControl
        accessibilityLabel={t('mushaf.indexLabel')}
        options={KINDS.map((value) => ({ value, label: t(`recite.picker.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'surah' && <SurahPicker onSelect={onSelect} />}
      {kind === 'page' && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <IntervalForm
            labels={{ from: t('recite.picker.fromPage'), to: t('recite.picker.toPage') }}
            initialFrom={getAyahPage(range.from)}
            maximum={PAGE_COUNT}
            onSubmit={(from, to) => onSelect(getPagesRange(from, to))}
          />
        </ScrollView>
      )}
      {kind === 'quarter' && (
        <DivisionList count={QUARTER_COUNT} getDivision={getQuarter} onSelect={onSelect} />
      )}
      {kind === 'juz' && <DivisionList count={JUZ_COUNT} getDivision={getJuz} onSelect={onSelect} />}
    </View>
  );
}

export function PassageSheet({
  isOpen,
  onClose,
  ...picker
}: PickerProps & { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <BottomSheet title={t('recite.picker.title')} isOpen={isOpen} isScrollable={false} onClose={onClose}>
      <PassagePicker {...picker} />
    </BottomSheet>
  );
}
