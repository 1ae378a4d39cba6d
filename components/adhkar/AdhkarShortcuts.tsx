import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MisbahaIcon } from '@/components/misbaha/MisbahaIcon';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openSection } from '@/hooks/adhkar/hisnLinks';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { AFTER_PRAYER_CHAPTER, SLEEP_CHAPTER } from '@/src/core/domain/adhkar/hisn';

const ICON_PROPS = { size: 24, color: 'accent' } as const;

export function AdhkarShortcuts(): ReactNode {
  const { t } = useLocale();
  const isLargeText = useLargeText();
  const shortcuts = [
    {
      label: t('adhkar.shortcuts.afterPrayer'),
      icon: <Icon name="mc:mosque-outline" {...ICON_PROPS} />,
      onPress: () => openSection(AFTER_PRAYER_CHAPTER),
    },
    {
      label: t('adhkar.shortcuts.sleep'),
      icon: <Icon name="moon" {...ICON_PROPS} />,
      onPress: () => openSection(SLEEP_CHAPTER),
    },
    {
      label: t('misbaha.title'),
      icon: <MisbahaIcon {...ICON_PROPS} />,
      onPress: () => router.navigate('/misbaha'),
    },
  ];
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <TouchableCard
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          className={`items-center py-3 ${isLargeText ? 'flex-row gap-3 px-4' : 'flex-1 gap-1.5 px-1'}`}
        >
          {icon}
          <Text size={13} weight="semibold" align="center">
            {label}
          </Text>
        </TouchableCard>
      ))}
    </View>
  );
}
