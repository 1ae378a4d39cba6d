import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/src/core/domain/preferences/preferences';

// Whole percentages keep rounding errors out of the stored scale.
const MIN_PERCENT = MIN_TEXT_SCALE * 100;
const MAX_PERCENT = MAX_TEXT_SCALE * 100;
const STEP_PERCENT = 10;

/** Keeps one size at every scale, so that the slider stays under the thumb that drags it. */
export function TextSizeControl(): ReactNode {
  const { t, formatter } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const textScale = usePreference('textScale');
  const updatePreferences = useUpdatePreferences();
  const percent = Math.round(textScale * 100);

  function savePercent(value: number): void {
    updatePreferences({ textScale: Math.min(Math.max(Math.round(value), MIN_PERCENT), MAX_PERCENT) / 100 });
  }

  return (
    <View className="gap-1 rounded-t-card bg-surface px-4 pt-4" style={{ paddingBottom: bottom + 16 }}>
      <Text aria-live="polite" size={24} weight="bold" align="center" maxScale={1} isTabular>
        {formatter.formatPercent(textScale)}
      </Text>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="minus"
          variant="tinted"
          accessibilityLabel={t('settings.textSize.smaller')}
          isDisabled={percent <= MIN_PERCENT}
          onPress={() => savePercent(percent - STEP_PERCENT)}
        />
        <View className="flex-1">
          <Slider
            accessibilityLabel={t('settings.textSize.title')}
            minimumValue={MIN_PERCENT}
            maximumValue={MAX_PERCENT}
            step={STEP_PERCENT}
            value={percent}
            onValueChange={savePercent}
          />
        </View>
        <IconButton
          icon="plus"
          variant="tinted"
          accessibilityLabel={t('settings.textSize.larger')}
          isDisabled={percent >= MAX_PERCENT}
          onPress={() => savePercent(percent + STEP_PERCENT)}
        />
      </View>
    </View>
  );
}
