import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';

import { FullPlayer } from '@/components/listen/player/FullPlayer';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { usePlayerState } from '@/hooks/listen/usePlayerState';
import { useRouteParameters } from '@/hooks/useRouteParameters';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';

const parametersSchema = z.object({ resume: z.literal('1').optional() });

export default function PlayerScreen(): ReactNode {
  const { t } = useLocale();
  const player = usePlayer();
  const track = usePlayerState('track');
  const parameters = useRouteParameters(parametersSchema);
  const { mutate: resume, isPending: isResuming } = useMutation({ mutationFn: () => player.resume() });
  const shouldResume = parameters?.resume !== undefined;

  useEffect(() => {
    if (!shouldResume) return;
    // Clearing the parameter lets the same link resume again while this screen is open.
    resume(undefined, { onSettled: () => router.setParams({ resume: undefined }) });
  }, [shouldResume, resume]);

  if (!parameters) return <NotFoundScreen />;
  return (
    <Screen>
      <StackHeader title={t('listen.player.title')} />
      {track && <FullPlayer track={track} />}
      {!track && !isResuming && (
        <EmptyState
          icon="headphones"
          title={t('listen.player.empty.title')}
          message={t('listen.player.empty.message')}
          action={{ label: t('listen.browseReciters'), onPress: () => router.replace('/listen') }}
        />
      )}
    </Screen>
  );
}
