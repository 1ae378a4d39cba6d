import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  /** Defaults to skeleton rows inside the screen margin. */
  placeholder?: ReactNode;
  children(data: Data): ReactNode;
}

/** Draws the loading and error states of a query, and hands its data to `children`. */
export function QueryView<Data>({ query, placeholder, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useLocale();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (placeholder !== undefined) return placeholder;
  return (
    <View className="px-4 pt-1">
      <Skeleton />
    </View>
  );
}
