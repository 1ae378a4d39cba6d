import type { ReactNode } from 'react';

import { ReciteOverview } from '@/components/recite/tab/ReciteOverview';
import { TabHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRecentSessions } from '@/hooks/recite/useRecitationSessions';
import { useLocale } from '@/providers/LanguageProvider';

export default function ReciteScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.recite')} subtitle={t('recite.subtitle')} />
      <QueryView query={useRecentSessions()}>
        {(sessions) => <ReciteOverview sessions={sessions} />}
      </QueryView>
    </Screen>
  );
}
