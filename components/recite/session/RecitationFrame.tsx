import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/goBack';
import { useBackButton } from '@/hooks/useBackButton';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';

import type { RecitationViewProps } from './types';

interface RecitationFrameProps extends Omit<RecitationViewProps, 'onFinish'> {
  subtitle: string;
  headerActions?: ReactNode;
  controls: ReactNode;
}

/** The header and control bar around the page. Leaving with any progress asks first. */
export function RecitationFrame({
  tracker,
  title,
  subtitle,
  headerActions,
  controls,
  children,
}: PropsWithChildren<RecitationFrameProps>): ReactNode {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const insets = useSafeAreaInsets();

  async function leaveRecitation(): Promise<void> {
    const isConfirmed =
      tracker.progress.getState().revealedCount === 0 ||
      (await requestConfirmation({
        title: t('recite.leave.title'),
        message: t('recite.leave.message'),
        confirmLabel: t('recite.leave.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) goBack();
  }

  useScreenAwake();
  useBackButton(useIsFocused(), leaveRecitation);

  return (
    <Screen background="bg-paper">
      <StackHeader
        isModal
        title={title}
        subtitle={subtitle}
        actions={headerActions}
        onBack={leaveRecitation}
      />
      {children}
      <View className="px-3" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
        <Card className="flex-row items-center justify-between gap-2 p-2.5">{controls}</Card>
      </View>
    </Screen>
  );
}
