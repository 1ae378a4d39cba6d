import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/providers/LanguageProvider';

export default function MoreScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.more')} />
    </Screen>
  );
}
