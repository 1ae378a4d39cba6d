import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import type { BackupActions } from '@/hooks/backup/useBackup';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';

import { FailureBanner } from './FailureBanner';

export function FileCard({ actions }: { actions: BackupActions }): ReactNode {
  const { t } = useLocale();
  const isLargeText = useLargeText();
  const { failure, runningOperation } = actions;
  const buttonProps = {
    variant: 'tinted',
    isCompact: true,
    isDisabled: runningOperation !== undefined,
    className: isLargeText ? '' : 'flex-1',
  } as const;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="file-text" />
        <Text role="heading" size={18} weight="semibold" maxScale={1.6} className="flex-1">
          {t('backup.fileTitle')}
        </Text>
      </View>
      <Text size={14} color="muted">
        {t('backup.fileDescription')}
      </Text>
      {failure?.source === 'file' && <FailureBanner failure={failure} />}
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
        <Button
          {...buttonProps}
          label={t('backup.exportFile')}
          icon="upload"
          isBusy={runningOperation === 'export'}
          onPress={actions.exportFile}
        />
        <Button
          {...buttonProps}
          label={t('backup.importFile')}
          icon="download"
          isBusy={runningOperation === 'import'}
          onPress={actions.importFile}
        />
      </View>
    </Card>
  );
}
