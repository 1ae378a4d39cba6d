import { useState, type ReactNode } from 'react';

import type { RecitationMode } from '@/hooks/recite/recitationLinks';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';
import type { AyahRange } from '@/src/core/domain/quran/types';
import type { Passage } from '@/src/core/domain/recitation/Passage';
import { summarizeAlignment, type RecitationSummary } from '@/src/core/domain/recitation/summary';

import { TapRecitation } from './TapRecitation';
import { VoiceSetup } from './VoiceSetup';
import { EmptySummary } from '../summary/EmptySummary';
import { SummaryView } from '../summary/SummaryView';

interface RecitationAttemptProps {
  passage: Passage;
  range: AyahRange;
  mode: RecitationMode;
  onUseTap(): void;
  onRestart(): void;
}

/** One pass through a passage, from its first word to its summary. A change of `mode` keeps the progress. */
export function RecitationAttempt({
  passage,
  range,
  mode,
  onUseTap,
  onRestart,
}: RecitationAttemptProps): ReactNode {
  const { formatter } = useLocale();
  const { repositories, clock } = useServices();
  const [tracker] = useState(
    () => new RecitationTracker(passage, repositories.recitationIndex.listAyahsWithPhrases),
  );
  const [startedAt] = useState(() => clock.getTime());
  const [summary, setSummary] = useState<RecitationSummary | null>(null);
  const title = formatter.formatAyahRange(range);

  if (summary && summary.reachedCount === summary.unclearCount)
    return <EmptySummary title={title} mode={mode} onRestart={onRestart} />;
  if (summary)
    return <SummaryView passage={passage} summary={summary} startedAt={startedAt} onRestart={onRestart} />;

  const view = {
    tracker,
    title,
    onFinish: () => setSummary(summarizeAlignment(tracker.progress.getState().alignment)),
  };
  return mode === 'tap' ? <TapRecitation {...view} /> : <VoiceSetup {...view} onUseTap={onUseTap} />;
}
