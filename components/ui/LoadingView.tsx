import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';

/** The root of a placeholder, which screen readers announce as one busy element. */
export function LoadingView(props: ViewProps): ReactNode {
  const { t } = useLocale();
  return <View accessible aria-busy accessibilityLabel={t('common.loading')} {...props} />;
}
