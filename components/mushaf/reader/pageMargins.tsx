import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageRibbons } from '@/components/library/PageRibbons';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { describePage } from '@/src/core/domain/mushaf/describePage';

/** The toolbars have the same heights and cover only these margins, never a line. */
export const HEADER_HEIGHT = 48;
export const FOOTER_HEIGHT = 48;

function MarginText({ children, align }: { children: string; align?: 'end' }): ReactNode {
  return (
    <Text size={13} weight="medium" color="ornament" align={align} maxScale={1.3} numberOfLines={1}>
      {children}
    </Text>
  );
}

export function PageHeader({ page }: { page: number }): ReactNode {
  const { t, formatter } = useLocale();
  const { surahs, juz } = describePage(page);
  return (
    <View className="flex-row items-center gap-3 px-3" style={{ height: HEADER_HEIGHT }}>
      <View className="flex-1">
        <MarginText>
          {formatter.joinDetails(...surahs.map((surah) => formatter.formatSurahName(surah)))}
        </MarginText>
      </View>
      <MarginText>{t('common.juz', { juz })}</MarginText>
      <PageRibbons page={page} />
    </View>
  );
}

export function PageFooter({ page }: { page: number }): ReactNode {
  const { t, formatter } = useLocale();
  const { hizbPosition, hasSajdah } = describePage(page);
  return (
    <View className="flex-row items-center px-3" style={{ height: FOOTER_HEIGHT }}>
      <View className="flex-1">{hasSajdah && <MarginText>{t('mushaf.sajdah')}</MarginText>}</View>
      <View
        accessible
        accessibilityLabel={t('common.page', { page })}
        className="flex-row items-center gap-2"
      >
        <View className="h-px w-6 bg-ink-placeholder" />
        <MarginText>{formatter.formatDigits(page)}</MarginText>
        <View className="h-px w-6 bg-ink-placeholder" />
      </View>
      <View className="flex-1">
        {hizbPosition && (
          <MarginText align="end">
            {t(`mushaf.hizbQuarters.${hizbPosition.part}`, { hizb: hizbPosition.hizb })}
          </MarginText>
        )}
      </View>
    </View>
  );
}
