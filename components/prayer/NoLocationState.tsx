import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/providers/LanguageProvider';

export function NoLocationState({ message }: { message?: string }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="map-pin"
      title={t('prayer.noLocation.title')}
      message={message ?? t('prayer.noLocation.message')}
      action={{ label: t('prayer.noLocation.action'), onPress: () => router.navigate('/location') }}
    />
  );
}
