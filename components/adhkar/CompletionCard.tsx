import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useLocale } from '@/providers/LanguageProvider';

/** The card does not scroll, so its text grows less than the content's. */
const MAX_TEXT_SCALE = 1.3;

/** Sits below the list, so that it is in view wherever the last counter was completed. */
export function CompletionCard({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <Card aria-live="polite" className="gap-3 p-4" style={{ boxShadow: SHADOWS.floating }}>
      <View className="flex-row items-center gap-3">
        <IconBadge icon="check" />
        <View className="flex-1">
          <Text role="heading" weight="semibold" maxScale={MAX_TEXT_SCALE}>
            {t('adhkar.counter.completedTitle')}
          </Text>
          <Text size={14} color="muted" maxScale={MAX_TEXT_SCALE}>
            {t('adhkar.counter.completedMessage')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('adhkar.counter.restart')}
          variant="tinted"
          isCompact
          className="grow"
          onPress={onRestart}
        />
        <Button label={t('common.done')} isCompact className="grow" onPress={goBack} />
      </View>
    </Card>
  );
}
