import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Recitation } from '@/components/recite/session/Recitation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { recitationParametersSchema } from '@/hooks/recite/recitationLinks';
import { useRouteParameters } from '@/hooks/useRouteParameters';

export default function RecitationScreen(): ReactNode {
  const parameters = useRouteParameters(recitationParametersSchema);
  if (!parameters) return <NotFoundScreen />;

  const { from, to, mode } = parameters;
  return (
    <>
      {/* The back swipe would end a recitation without asking. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Recitation key={JSON.stringify(parameters)} range={{ from, to }} initialMode={mode} />
    </>
  );
}
