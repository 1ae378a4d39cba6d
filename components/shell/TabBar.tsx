import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AudioBar } from '@/components/listen/AudioBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'mushaf', labelKey: 'mushaf', icon: 'book-open' },
  { routeName: 'recite', labelKey: 'recite', icon: 'mic' },
  { routeName: 'prayer', labelKey: 'prayer', icon: 'mc:mosque-outline' },
  { routeName: 'adhkar', labelKey: 'adhkar', icon: 'sunrise' },
  { routeName: 'more', labelKey: 'more', icon: 'grid' },
] as const satisfies { routeName: string; labelKey: string; icon: IconName }[];

/** Six labels share the width, so they cannot grow with the rest of the text. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const activeRouteName = state.routes[state.index].name;
  return (
    <View className="bg-background">
      <AudioBar />
      <View
        role="tablist"
        className="flex-row rounded-t-card bg-surface"
        style={{
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right, 4),
          boxShadow: SHADOWS.card,
        }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === activeRouteName;
          const color = isSelected ? 'accent' : 'muted';
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              role="tab"
              accessibilityLabel={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="h-[54px] flex-1 items-center justify-center gap-0.5 pt-1"
            >
              <View className="h-6 justify-center">
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                size={11}
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxScale={MAX_LABEL_SCALE}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
