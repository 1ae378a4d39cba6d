import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
