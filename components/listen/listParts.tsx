import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useIsOffline } from '@/hooks/downloads/useDownloads';
import { useLocale } from '@/providers/LanguageProvider';

/** A list this short fits one screen. */
const MAX_UNSEARCHED_COUNT = 6;
const MAX_QUERY_LENGTH = 100;

interface ListSearchProps {
  label: string;
  itemCount: number;
  query: string;
  onChange(query: string): void;
}

export function ListSearch({ label, itemCount, query, onChange }: ListSearchProps): ReactNode {
  if (itemCount <= MAX_UNSEARCHED_COUNT) return null;
  return (
    <SearchField
      accessibilityLabel={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
    />
  );
}

export function NoMatches(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState icon="search" title={t('listen.noMatches.title')} message={t('listen.noMatches.message')} />
  );
}

export function OfflineNotice(): ReactNode {
  const { t } = useLocale();
  return useIsOffline() && <Banner icon="wifi-off" message={t('listen.offlineNotice')} />;
}
