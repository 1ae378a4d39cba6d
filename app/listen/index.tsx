import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AudioBar } from '@/components/listen/AudioBar';
import { MediaQueryView } from '@/components/listen/MediaQueryView';
import { ReciterList } from '@/components/listen/ReciterList';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useReciters } from '@/hooks/downloads/useCatalogue';
import { useLocale } from '@/providers/LanguageProvider';

export default function ListenScreen(): ReactNode {
  const { t } = useLocale();
  const recitersQuery = useReciters();
  return (
    <Screen>
      <StackHeader
        title={t('listen.title')}
        actions={
          <IconButton
            icon="hard-drive"
            accessibilityLabel={t('downloads.storage.title')}
            onPress={() => router.navigate('/storage')}
          />
        }
      />
      <MediaQueryView query={recitersQuery}>
        {(reciters) => <ReciterList reciters={reciters} onRefresh={recitersQuery.refetch} />}
      </MediaQueryView>
      <AudioBar hasBottomInset />
    </Screen>
  );
}
