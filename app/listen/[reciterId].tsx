import type { ReactNode } from 'react';
import { z } from 'zod';

import { AudioBar } from '@/components/listen/AudioBar';
import { MediaIssueState, MediaQueryView } from '@/components/listen/MediaQueryView';
import { RecordingList } from '@/components/listen/RecordingList';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { useReciters } from '@/hooks/downloads/useCatalogue';
import { useRouteParameters } from '@/hooks/useRouteParameters';
import { useLocale } from '@/providers/LanguageProvider';
import { reciterIdSchema } from '@/src/core/domain/media/catalogue';

const parametersSchema = z.object({ reciterId: reciterIdSchema });

export default function ReciterScreen(): ReactNode {
  const { t, language } = useLocale();
  const parameters = useRouteParameters(parametersSchema);
  const recitersQuery = useReciters();
  if (!parameters) return <NotFoundScreen />;

  const reciter = recitersQuery.data?.find(({ id }) => id === parameters.reciterId);
  return (
    <Screen>
      <StackHeader
        title={reciter?.name[language] ?? t('listen.title')}
        subtitle={reciter && t(`listen.styles.${reciter.style}`)}
      />
      <MediaQueryView query={recitersQuery}>
        {() =>
          reciter ? (
            <RecordingList key={reciter.id} reciter={reciter} />
          ) : (
            <MediaIssueState issue="missing" onRetry={recitersQuery.refetch} />
          )
        }
      </MediaQueryView>
      <AudioBar hasBottomInset />
    </Screen>
  );
}
