import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNotificationPermission } from '@/hooks/adhan/useNotificationPermission';
import { useSilentModeNote } from '@/hooks/adhan/useSilentModeNote';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';

import { NotificationsBanner } from './NotificationsBanner';

function FeatureRow({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconBadge icon={icon} size={40} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text size={13} color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

function PermissionOffer(): ReactNode {
  const { t } = useLocale();
  const { status, requestPermission } = useNotificationPermission();
  const hasLocation = Boolean(usePrayerSettings().data);

  if (status === undefined) return null;
  if (status === 'blocked') return <NotificationsBanner />;
  if (status === 'granted') {
    const message = t(hasLocation ? 'adhan.setup.ready' : 'adhan.setup.needsLocation');
    return <Banner icon="check-circle" title={t('adhan.setup.enabled')} message={message} />;
  }
  return (
    <View className="gap-2">
      <Button
        variant="tinted"
        icon="bell"
        label={t('adhan.permission.enable')}
        onPress={() => void requestPermission()}
      />
      <Text size={13} color="muted" align="center" className="px-2">
        {t('adhan.setup.explanation')}
      </Text>
    </View>
  );
}

/** The onboarding step that explains adhan notifications and then asks for permission. */
export function AlertSetup(): ReactNode {
  const { t } = useLocale();
  const silentModeNote = useSilentModeNote();
  return (
    <View className="gap-4">
      <Section>
        <FeatureRow
          icon="wifi-off"
          title={t('adhan.setup.offlineTitle')}
          message={t('adhan.setup.offlineMessage')}
        />
        <FeatureRow
          icon="sliders"
          title={t('adhan.setup.choiceTitle')}
          message={t('adhan.setup.choiceMessage')}
        />
        <FeatureRow icon="moon" title={t('adhan.setup.silentTitle')} message={silentModeNote} />
      </Section>
      <PermissionOffer />
    </View>
  );
}
