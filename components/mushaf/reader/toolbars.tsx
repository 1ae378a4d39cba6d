import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useLargeText } from '@/hooks/useLargeText';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import { describePage } from '@/src/core/domain/mushaf/describePage';
import { PAGE_COUNT } from '@/src/core/domain/quran/constants';

import { FOOTER_HEIGHT, HEADER_HEIGHT } from './pageMargins';

const BAR_CLASSES = 'absolute inset-x-2 flex-row items-center rounded-card bg-surface px-1';

export function TopToolbar({
  page,
  onJump,
  onFocus,
}: {
  page: number;
  onJump(): void;
  onFocus(): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const updatePreferences = useUpdatePreferences();
  const isPaged = usePreference('readMode') === 'paged';
  const isPrint = usePreference('pageStyle') === 'print';
  const isLargeText = useLargeText();
  const { surahs } = describePage(page);
  return (
    <View className={`top-0 ${BAR_CLASSES}`} style={{ height: HEADER_HEIGHT - 2, boxShadow: SHADOWS.card }}>
      <IconButton icon="arrow-left" variant="plain" accessibilityLabel={t('common.back')} onPress={goBack} />
      <Touchable
        accessibilityLabel={t('mushaf.jump.title')}
        onPress={onJump}
        className="flex-1 flex-row items-center gap-1.5"
      >
        <Text weight="semibold" maxScale={1.2} numberOfLines={1} className="shrink">
          {formatter.formatSurahName(surahs[0])}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <IconButton
        icon={isPrint ? 'mc:format-size' : 'book-open'}
        variant={isPrint && isLargeText ? 'tinted' : 'plain'}
        accessibilityLabel={t(isPrint ? 'mushaf.showText' : 'mushaf.showPrint')}
        onPress={() => updatePreferences({ pageStyle: isPrint ? 'text' : 'print' })}
      />
      <IconButton
        icon={isPaged ? 'mc:view-day-outline' : 'mc:view-carousel-outline'}
        variant="plain"
        accessibilityLabel={t(isPaged ? 'mushaf.useScroll' : 'mushaf.usePages')}
        onPress={() => updatePreferences({ readMode: isPaged ? 'scroll' : 'paged' })}
      />
      <IconButton
        icon="maximize"
        variant="plain"
        accessibilityLabel={t('mushaf.enterFocus')}
        onPress={onFocus}
      />
    </View>
  );
}

/** Runs from right to left in both languages, as the pages do. */
export function BottomToolbar({
  page,
  onPageChange,
}: {
  page: number;
  onPageChange(page: number): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const [draggedPage, setDraggedPage] = useState<number | null>(null);
  return (
    <View
      className={`bottom-0 ${BAR_CLASSES}`}
      style={{ height: FOOTER_HEIGHT - 2, direction: 'ltr', boxShadow: SHADOWS.card }}
    >
      {draggedPage !== null && (
        <View className="absolute inset-x-0 bottom-14 items-center">
          <View className="rounded-full bg-inverse px-4 py-2">
            <Text size={14} weight="medium" color="onInverse" maxScale={1.3}>
              {formatter.joinDetails(
                formatter.formatSurahName(describePage(draggedPage).surahs[0]),
                t('common.page', { page: draggedPage }),
              )}
            </Text>
          </View>
        </View>
      )}
      <IconButton
        icon="mc:chevron-left"
        variant="plain"
        accessibilityLabel={t('mushaf.nextPage')}
        isDisabled={page === PAGE_COUNT}
        onPress={() => onPageChange(page + 1)}
      />
      <View className="flex-1">
        <Slider
          accessibilityLabel={t('common.page', { page })}
          direction="rtl"
          minimumValue={1}
          maximumValue={PAGE_COUNT}
          step={1}
          value={page}
          onSlidingStart={() => setDraggedPage(page)}
          onValueChange={(value) => setDraggedPage((current) => (current === null ? null : value))}
          onSlidingComplete={(value) => {
            setDraggedPage(null);
            onPageChange(value);
          }}
        />
      </View>
      <Text size={14} weight="semibold" align="center" maxScale={1.2} isTabular className="min-w-[44px]">
        {formatter.formatDigits(page)}
      </Text>
      <IconButton
        icon="mc:chevron-right"
        variant="plain"
        accessibilityLabel={t('mushaf.previousPage')}
        isDisabled={page === 1}
        onPress={() => onPageChange(page - 1)}
      />
    </View>
  );
}
