import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '@/providers/LanguageProvider';

import { MessageScreen } from './MessageScreen';

/** Shown for an unknown route, and by any route whose parameters are invalid. */
export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <MessageScreen
      icon="compass"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
