import type { PropsWithChildren, ReactNode } from 'react';

import { useStartup } from '@/hooks/useStartup';
import { useLocale } from '@/providers/LanguageProvider';
import { NewerDatabaseError } from '@/src/core/application/ports/database';

import { MessageScreen } from './MessageScreen';

export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  const { isPending, error, refetch } = useStartup();

  if (isPending) return null;
  if (error instanceof NewerDatabaseError) {
    return (
      <MessageScreen
        icon="arrow-up-circle"
        title={t('common.newerDatabase.title')}
        message={t('common.newerDatabase.message')}
      />
    );
  }
  if (error) {
    return (
      <MessageScreen
        icon="database"
        title={t('common.startupFailed.title')}
        message={t('common.startupFailed.message')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return children;
}
