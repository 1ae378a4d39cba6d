import type { ReactNode } from 'react';

import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

import { ControlButton } from './ControlButton';
import { ProgressNotice } from './ProgressNotice';
import { RecitationFrame } from './RecitationFrame';
import { RecitationPages } from './RecitationPages';
import type { RecitationViewProps } from './types';

export function TapRecitation({ tracker, title, onFinish }: RecitationViewProps): ReactNode {
  const { t } = useLocale();
  const isAtStart = useStore(tracker.progress, ({ revealedCount }) => revealedCount === 0);
  const isAtEnd = useStore(
    tracker.progress,
    ({ revealedCount }) => revealedCount === tracker.passage.words.length,
  );
  const isLastWordMarked = useStore(
    tracker.progress,
    ({ alignment, revealedCount }) => alignment.marks.get(revealedCount - 1)?.kind === 'mistake',
  );
  return (
    <RecitationFrame
      tracker={tracker}
      title={title}
      subtitle={t('recite.status.tap')}
      controls={
        <>
          <ControlButton
            label={t(isLastWordMarked ? 'common.undo' : 'recite.stumbled')}
            icon={isLastWordMarked ? 'rotate-ccw' : 'flag'}
            isDisabled={isAtStart}
            onPress={() => tracker.toggleStumble()}
          />
          <ControlButton
            label={t('recite.nextWord')}
            icon="eye"
            isDisabled={isAtEnd}
            onPress={tracker.revealNextWord}
          />
          <ControlButton label={t('recite.stop')} icon="mc:stop" isPrimary onPress={onFinish} />
        </>
      }
    >
      <RecitationPages tracker={tracker} onPress={tracker.revealNextWord} />
      <ProgressNotice tracker={tracker} instruction={t('recite.notice.beginByTap')} />
    </RecitationFrame>
  );
}
