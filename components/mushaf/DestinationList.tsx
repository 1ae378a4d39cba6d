import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/providers/LanguageProvider';
import { describePage } from '@/src/core/domain/mushaf/describePage';
import {
  getDestinationPage,
  type Destination,
  type DestinationError,
  type DestinationResult,
} from '@/src/core/domain/quran/parseDestination';

const MAX_ROW_COUNT = 4;
const ICONS: Record<Destination['kind'], IconName> = {
  ayah: 'mc:octagram-outline',
  surah: 'book-open',
  juz: 'layers',
  page: 'file-text',
};

function DestinationRow({
  destination,
  onSelect,
}: {
  destination: Destination;
  onSelect(destination: Destination): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const page = getDestinationPage(destination);
  const pageText = t('common.page', { page });

  function getLabels(): { title: string; subtitle: string } {
    switch (destination.kind) {
      case 'ayah':
        return { title: formatter.formatAyah(destination.reference), subtitle: pageText };
      case 'surah':
        return {
          title: t('mushaf.surahTitle', { name: formatter.formatSurahName(destination.number) }),
          subtitle: pageText,
        };
      case 'juz':
        return { title: t('common.juz', { juz: destination.number }), subtitle: pageText };
      case 'page':
        return { title: pageText, subtitle: formatter.formatSurahName(describePage(page).surahs[0]) };
    }
  }

  return (
    <ListRow
      {...getLabels()}
      leading={<IconBadge icon={ICONS[destination.kind]} />}
      trailing={<Icon name="arrow-right" color="accent" />}
      onPress={() => onSelect(destination)}
    />
  );
}

function RangeMessage({ error }: { error: DestinationError }): ReactNode {
  const { t, formatter } = useLocale();
  const name = error.kind === 'ayah' ? formatter.formatSurahName(error.surah) : '';
  return (
    <Banner
      tone="warning"
      message={t(`mushaf.jump.outOfRange.${error.kind}`, { maximum: error.maximum, name })}
    />
  );
}

/** Shows the result of `parseDestination`: rows to open, or the valid range. */
export function DestinationList({
  result,
  onSelect,
}: {
  result: DestinationResult;
  onSelect(destination: Destination): void;
}): ReactNode {
  if (result.error) return <RangeMessage error={result.error} />;
  return (
    <View>
      {result.destinations.slice(0, MAX_ROW_COUNT).map((destination, index) => (
        <DestinationRow key={index} destination={destination} onSelect={onSelect} />
      ))}
    </View>
  );
}
