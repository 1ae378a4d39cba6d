import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Cabinet } from '@/components/misbaha/Cabinet';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useMisbahaState, useUpdateMisbaha } from '@/hooks/misbaha/useMisbahaState';
import { useLocale } from '@/providers/LanguageProvider';
import { getBeadMaterial, getStyleId, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

export default function CabinetScreen(): ReactNode {
  const { t } = useLocale();
  const query = useMisbahaState();
  const updateMisbaha = useUpdateMisbaha();

  function selectMaterial(material: BeadMaterial): void {
    updateMisbaha(() => ({ styleId: getStyleId(material) }));
    router.dismissTo('/misbaha');
  }

  return (
    <Screen>
      <StackHeader title={t('misbaha.cabinet.title')} subtitle={t('misbaha.cabinet.subtitle')} />
      <QueryView query={query}>
        {({ styleId }) => (
          <ScreenScrollView>
            <Cabinet selectedMaterial={getBeadMaterial(styleId)} onSelect={selectMaterial} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
