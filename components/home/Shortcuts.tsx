import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MisbahaIcon } from '@/components/misbaha/MisbahaIcon';
import { APP_LINKS } from '@/components/settings/appLinks';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';

const SHORTCUT_NAMES = ['qibla', 'misbaha', 'listen', 'bookmarks'] as const;

export function Shortcuts(): ReactNode {
  const { t } = useLocale();
  const isLargeText = useLargeText();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {SHORTCUT_NAMES.map((name) => (
        <Touchable
          key={name}
          accessibilityLabel={t(`settings.links.${name}`)}
          onPress={() => router.navigate(APP_LINKS[name].href)}
          className={`items-center gap-1.5 ${isLargeText ? 'w-1/2' : 'w-1/4'}`}
        >
          <View
            className="h-12 w-12 items-center justify-center rounded-control bg-surface"
            style={{ boxShadow: SHADOWS.card }}
          >
            {name === 'misbaha' ? (
              <MisbahaIcon size={26} color="accent" />
            ) : (
              <Icon name={APP_LINKS[name].icon} size={22} color="accent" />
            )}
          </View>
          <Text size={13} weight="medium" align="center">
            {t(`settings.links.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
