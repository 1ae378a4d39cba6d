import type { ReactNode } from 'react';

import type { AyahRowProps } from '@/components/mushaf/AyahSheet';
import { ActionRow } from '@/components/ui/rows';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { usePlayer } from '@/providers/PlayerProvider';
import { getMediaIssue } from '@/src/core/application/media/MediaError';

export function PlayFromHereRow({ reference, onClose }: AyahRowProps): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const player = usePlayer();

  function playFromHere(): void {
    onClose();
    player
      .playFromAyah(reference)
      .catch((error: unknown) => showToast({ message: t(`listen.issue.${getMediaIssue(error)}`) }));
  }

  return <ActionRow icon="play" label={t('listen.playFromHere')} onPress={playFromHere} />;
}
