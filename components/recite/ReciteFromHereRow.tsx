import type { ReactNode } from 'react';

import type { AyahRowProps } from '@/components/mushaf/AyahSheet';
import { ActionRow } from '@/components/ui/rows';
import { openRecitation } from '@/hooks/recite/recitationLinks';
import { useLocale } from '@/providers/LanguageProvider';
import { getRestOfSurah } from '@/src/core/domain/recitation/passageRange';

export function ReciteFromHereRow({ reference, onClose }: AyahRowProps): ReactNode {
  const { t } = useLocale();

  function startRecitation(): void {
    onClose();
    openRecitation(getRestOfSurah(reference), 'voice');
  }

  return <ActionRow icon="mic" label={t('recite.fromHere')} onPress={startRecitation} />;
}
