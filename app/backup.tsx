import type { ReactNode } from 'react';

import { DriveCard } from '@/components/backup/DriveCard';
import { FileCard } from '@/components/backup/FileCard';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useBackup } from '@/hooks/backup/useBackup';
import { useLocale } from '@/providers/LanguageProvider';

export default function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const actions = useBackup();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <ScreenScrollView>
        <DriveCard actions={actions} />
        <FileCard actions={actions} />
        <Banner icon="shield" title={t('backup.deviceOnlyTitle')} message={t('backup.deviceOnlyMessage')} />
      </ScreenScrollView>
      <RestoreSheet actions={actions} />
    </Screen>
  );
}
