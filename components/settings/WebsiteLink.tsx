import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';

/** Opens `address`, which has no scheme, in the browser. */
export function WebsiteLink({ address }: { address: string }): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();

  function openWebsite(): void {
    Linking.openURL(`https://${address}`).catch(() =>
      showToast({ message: t('settings.linkFailed', { address }) }),
    );
  }

  return (
    <Touchable
      role="link"
      accessibilityLabel={t('settings.credits.openLink', { address })}
      onPress={openWebsite}
      className="-mb-2 max-w-full flex-row items-center gap-1.5 self-start"
    >
      <Text size={14} weight="semibold" color="accent" typeface="en" maxScale={1.5} className="shrink">
        {address}
      </Text>
      <Icon name="external-link" size={14} color="accent" />
    </Touchable>
  );
}
