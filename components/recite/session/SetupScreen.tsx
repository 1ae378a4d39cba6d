import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useLocale } from '@/providers/LanguageProvider';

interface SetupScreenProps extends EmptyStateProps {
  headerTitle: string;
  onUseTap(): void;
}

/** Explains what reciting aloud still needs, and always offers the mode that needs nothing. */
export function SetupScreen({
  headerTitle,
  onUseTap,
  children,
  ...explanation
}: PropsWithChildren<SetupScreenProps>): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader isModal title={headerTitle} />
      <ScreenScrollView>
        <EmptyState {...explanation} />
        {children}
        <Button label={t('recite.revealByTap')} icon="mc:gesture-tap" variant="tinted" onPress={onUseTap} />
      </ScreenScrollView>
    </Screen>
  );
}
