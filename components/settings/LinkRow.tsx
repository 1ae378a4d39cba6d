import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/rows';
import { useLocale } from '@/providers/LanguageProvider';

import { APP_LINKS, type AppLinkName } from './appLinks';

export function LinkRow({ name, value }: { name: AppLinkName; value?: string }): ReactNode {
  const { t } = useLocale();
  const { href, icon } = APP_LINKS[name];
  return (
    <SettingsRow
      label={t(`settings.links.${name}`)}
      icon={icon}
      value={value}
      onPress={() => router.navigate(href)}
    />
  );
}
