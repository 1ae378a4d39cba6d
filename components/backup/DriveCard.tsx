import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAccountStatus } from '@/hooks/backup/useAccountStatus';
import type { BackupActions } from '@/hooks/backup/useBackup';
import { useFormatDateTime } from '@/hooks/backup/useFormatDateTime';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

import { FailureBanner } from './FailureBanner';

interface DriveCardProps {
  actions: BackupActions;
}

function LastBackup(): ReactNode {
  const { t } = useLocale();
  const formatDateTime = useFormatDateTime();
  const lastBackupAt = usePreference('lastBackupAt');
  return (
    <View accessible className="rounded-control bg-control px-4 py-3">
      <Text size={13} color="muted">
        {t('backup.lastBackup')}
      </Text>
      <Text weight="semibold">
        {lastBackupAt === null ? t('backup.noBackupYet') : formatDateTime(lastBackupAt)}
      </Text>
    </View>
  );
}

function SignedInControls({ actions }: DriveCardProps): ReactNode {
  const { t } = useLocale();
  const { runningOperation } = actions;
  const isDisabled = runningOperation !== undefined;
  return (
    <View className="-mb-2 gap-2">
      <Button
        label={t('backup.backUpNow')}
        icon="upload-cloud"
        isBusy={runningOperation === 'backUp'}
        isDisabled={isDisabled}
        onPress={actions.backUpToDrive}
      />
      <Button
        label={t('backup.restore')}
        icon="download-cloud"
        variant="tinted"
        isBusy={runningOperation === 'download'}
        isDisabled={isDisabled}
        onPress={actions.downloadFromDrive}
      />
      <Button
        label={t('backup.signOut')}
        variant="plain"
        isCompact
        isDisabled={isDisabled}
        onPress={actions.signOut}
      />
    </View>
  );
}

export function DriveCard({ actions }: DriveCardProps): ReactNode {
  const { t } = useLocale();
  const { failure, runningOperation } = actions;
  return (
    <QueryView query={useAccountStatus()} placeholder={<Skeleton rowCount={1} rowHeight={200} />}>
      {(status) => (
        <Card className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <IconBadge icon={status === 'unconfigured' ? 'cloud-off' : 'cloud'} />
            <View className="flex-1">
              <Text role="heading" size={18} weight="semibold" maxScale={1.6}>
                {t('backup.driveTitle')}
              </Text>
              {status === 'signedIn' && (
                <Text size={13} color="muted" maxScale={1.6}>
                  {t('backup.manualOnly')}
                </Text>
              )}
            </View>
          </View>
          {status === 'signedIn' ? (
            <LastBackup />
          ) : (
            <Text size={14} color="muted">
              {t(status === 'signedOut' ? 'backup.driveIntroduction' : 'backup.notConfigured')}
            </Text>
          )}
          {failure?.source === 'drive' && <FailureBanner failure={failure} />}
          {status === 'signedIn' && <SignedInControls actions={actions} />}
          {status === 'signedOut' && (
            <Button
              label={t('backup.signIn')}
              isBusy={runningOperation === 'signIn'}
              isDisabled={runningOperation !== undefined}
              onPress={actions.signIn}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
