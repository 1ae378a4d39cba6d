import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';

export function AppVersion(): ReactNode {
  const { t } = useLocale();
  return (
    <View accessible className="py-3">
      <Text size={14} weight="semibold" color="muted" align="center">
        {t('common.appName')}
      </Text>
      <Text size={13} color="muted" align="center">
        {t('settings.version', { version: String(Constants.expoConfig?.version) })}
      </Text>
    </View>
  );
}
