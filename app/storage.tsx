import type { ReactNode } from 'react';

import { StorageList } from '@/components/downloads/StorageList';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDownloadsQuery } from '@/hooks/downloads/useDownloads';
import { useLocale } from '@/providers/LanguageProvider';

export default function StorageScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('downloads.storage.title')} />
      <QueryView query={useDownloadsQuery()}>{() => <StorageList />}</QueryView>
    </Screen>
  );
}
