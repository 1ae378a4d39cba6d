import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { openPage } from '@/hooks/mushaf/readerLinks';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { describePage, getHizbPosition } from '@/src/core/domain/mushaf/describePage';
import { QUARTERS_PER_JUZ } from '@/src/core/domain/quran/constants';
import {
  getAyahJuz,
  getAyahPage,
  getPageRange,
  getQuarterRange,
  getSurah,
} from '@/src/core/domain/quran/quranIndex';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { SurahName } from '../SurahName';

const OPENING_WORD_COUNT = 2;

export function SurahRow({ surah }: { surah: number }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const { ayahCount, revelationCity } = getSurah(surah);
  return (
    <ListRow
      title={formatter.formatSurahName(surah)}
      subtitle={formatter.joinDetails(
        t(`mushaf.revelation.${revelationCity}`),
        t('common.ayahCount', { count: ayahCount }),
      )}
      leading={<NumberBadge value={surah} />}
      trailing={!isLargeText && <SurahName surah={surah} />}
      onPress={() => openPage(getAyahPage({ surah, ayah: 1 }))}
    />
  );
}

function OpeningWords({ reference }: { reference: AyahReference }): ReactNode {
  const { data: ayah } = useAyah(reference);
  return (
    <Text aria-hidden typeface="quran" size={18} maxScale={1} numberOfLines={1} className="max-w-[38%]">
      {ayah?.words.slice(0, OPENING_WORD_COUNT).join(' ')}
    </Text>
  );
}

/** The first quarter of each juz also draws the heading of the juz. */
export function QuarterRow({ quarter }: { quarter: number }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const { from } = getQuarterRange(quarter);
  const { hizb, part, progress } = getHizbPosition(quarter);
  const page = getAyahPage(from);
  return (
    <View className="gap-2">
      {quarter % QUARTERS_PER_JUZ === 1 && (
        <SectionTitle>{t('common.juz', { juz: getAyahJuz(from) })}</SectionTitle>
      )}
      <ListRow
        title={t(`mushaf.hizbQuarters.${part}`, { hizb })}
        subtitle={t('mushaf.surahAndPage', { name: formatter.formatAyah(from), page })}
        leading={
          <ProgressRing size={44} strokeWidth={3} progress={progress}>
            <Text size={14} weight="semibold" color="accent" maxScale={1.3}>
              {formatter.formatDigits(hizb)}
            </Text>
          </ProgressRing>
        }
        trailing={!isLargeText && <OpeningWords reference={from} />}
        onPress={() => openPage(page)}
      />
    </View>
  );
}

export function PageRow({ page }: { page: number }): ReactNode {
  const { t, formatter } = useLocale();
  return (
    <ListRow
      title={t('common.page', { page })}
      subtitle={formatter.joinDetails(
        formatter.formatAyahRange(getPageRange(page)),
        t('common.juz', { juz: describePage(page).juz }),
      )}
      leading={<NumberBadge value={page} />}
      onPress={() => openPage(page)}
    />
  );
}
