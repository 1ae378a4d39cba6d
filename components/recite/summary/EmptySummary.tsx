import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { RecitationMode } from '@/hooks/recite/recitationLinks';
import { useLocale } from '@/providers/LanguageProvider';

export function EmptySummary({
  title,
  mode,
  onRestart,
}: {
  title: string;
  mode: RecitationMode;
  onRestart(): void;
}): ReactNode {
  const { t } = useLocale();
  const isVoice = mode === 'voice';
  return (
    <Screen>
      <StackHeader isModal title={title} />
      <ScreenScrollView>
        <EmptyState
          icon={isVoice ? 'mic' : 'mc:gesture-tap'}
          title={t(isVoice ? 'recite.summary.emptyTitle' : 'recite.summary.emptyByTapTitle')}
          message={t(isVoice ? 'recite.summary.emptyMessage' : 'recite.summary.emptyByTapMessage')}
          action={{ label: t('common.retry'), onPress: onRestart }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
