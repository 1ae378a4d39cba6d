import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/providers/LanguageProvider';

/** Looks like the search field that it opens. */
export function SearchLink(): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable
      accessibilityLabel={t('mushaf.searchLink')}
      onPress={() => router.navigate('/search')}
      className="flex-row items-center gap-3 rounded-control border border-border bg-surface px-4 py-3"
    >
      <Icon name="search" color="muted" />
      <Text color="muted" className="flex-1">
        {t('mushaf.searchLink')}
      </Text>
    </Touchable>
  );
}
