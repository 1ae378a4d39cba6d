import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '@/providers/LanguageProvider';

import { MessageScreen } from './MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  return (
    <MessageScreen
      icon="alert-triangle"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    />
  );
}
