import { useState, type ReactNode } from 'react';

import { PageSkeleton } from '@/components/mushaf/page/PageSkeleton';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { RecitationMode } from '@/hooks/recite/recitationLinks';
import { usePassage } from '@/hooks/recite/usePassage';
import { useLocale } from '@/providers/LanguageProvider';
import type { AyahRange } from '@/src/core/domain/quran/types';

import { RecitationAttempt } from './RecitationAttempt';

const SKELETON_HEIGHT = 560;

export function Recitation({
  range,
  initialMode,
}: {
  range: AyahRange;
  initialMode: RecitationMode;
}): ReactNode {
  const { formatter } = useLocale();
  const query = usePassage(range);
  const [mode, setMode] = useState(initialMode);
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (!query.data) {
    return (
      <Screen background="bg-paper">
        <StackHeader isModal title={formatter.formatAyahRange(range)} />
        <QueryView query={query} placeholder={<PageSkeleton height={SKELETON_HEIGHT} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <RecitationAttempt
      key={attemptIndex}
      passage={query.data}
      range={range}
      mode={mode}
      onUseTap={() => setMode('tap')}
      onRestart={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
