import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CountingArea } from '@/components/misbaha/CountingArea';
import { MisbahaControls } from '@/components/misbaha/MisbahaControls';
import { ResetButton } from '@/components/misbaha/ResetButton';
import { StackHeader } from '@/components/ui/headers';
import { LoadingView } from '@/components/ui/LoadingView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMisbahaState } from '@/hooks/misbaha/useMisbahaState';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useLocale } from '@/providers/LanguageProvider';

/** The back swipe would compete with sliding beads, and landscape leaves the strand no room. */
const SCREEN_OPTIONS = { gestureEnabled: false, orientation: 'portrait_up' } as const;

export default function MisbahaScreen(): ReactNode {
  const { t } = useLocale();
  const query = useMisbahaState();
  useScreenAwake();

  const placeholder = (
    <LoadingView className="mt-16 h-36 w-36 self-center rounded-full border-[6px] border-track" />
  );

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StackHeader title={t('misbaha.title')} actions={<ResetButton count={query.data?.count ?? 0} />} />
      <QueryView query={query} placeholder={placeholder}>
        {(state) => (
          <>
            <CountingArea state={state} />
            <MisbahaControls state={state} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
