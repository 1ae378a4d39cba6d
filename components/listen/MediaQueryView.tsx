import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import type { MediaQuery } from '@/hooks/downloads/useCatalogue';
import { useLocale } from '@/providers/LanguageProvider';
import type { MediaIssue } from '@/src/core/application/media/MediaError';

const ISSUE_ICONS: Record<MediaIssue, IconName> = {
  offline: 'wifi-off',
  unavailable: 'cloud-off',
  unconfigured: 'headphones',
  missing: 'user-x',
};

export function MediaIssueState({ issue, onRetry }: { issue: MediaIssue; onRetry(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={ISSUE_ICONS[issue]}
        title={t(`listen.catalogueIssue.${issue}.title`)}
        message={t(`listen.catalogueIssue.${issue}.message`)}
        action={issue === 'unconfigured' ? undefined : { label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface MediaQueryViewProps<Data> {
  query: MediaQuery<Data>;
  children(data: Data): ReactNode;
}

/** Draws the loading state and the reason for a failure, and hands the data to `children`. */
export function MediaQueryView<Data>({ query, children }: MediaQueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.issue) return <MediaIssueState issue={query.issue} onRetry={query.refetch} />;
  return (
    <View className="flex-1 overflow-hidden px-4 pt-1">
      <Skeleton />
    </View>
  );
}
