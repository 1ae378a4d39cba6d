import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/adhan/useNotificationPermission';
import { useAdhan } from '@/providers/AdhanProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

/** Explains why alarms cannot sound, and renders nothing when they can. `note` follows the offer to enable them. */
export function NotificationsBanner({ note }: { note?: string }): ReactNode {
  const { t } = useLocale();
  const { alarmSync } = useAdhan();
  const { status, requestPermission } = useNotificationPermission();
  const hasFailed = useStore(alarmSync.status, (state) => state.hasFailed);

  if (status === 'blocked') {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('adhan.permission.blockedTitle')}
        message={t('adhan.permission.blockedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  // Android reports `denied` before it has ever asked.
  if (status === 'undetermined' || status === 'denied') {
    return (
      <Banner
        icon="bell"
        title={t('adhan.permission.offTitle')}
        message={[t('adhan.permission.offMessage'), note].filter(Boolean).join(' ')}
        action={{ label: t('adhan.permission.enable'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      tone="error"
      title={t('adhan.permission.failedTitle')}
      message={t('adhan.permission.failedMessage')}
      action={{ label: t('common.retry'), onPress: () => void alarmSync.rescheduleAlarms() }}
    />
  );
}
