import type { Alignment, WordMark } from './alignment';
import type { RecitationPrompt } from './prompt';
import type { Stumble } from './summary';
import type { WordState } from '../mushaf/types';

const RECENT_WORD_COUNT = 6;

export interface RecitationProgress {
  alignment: Alignment;
  /** The number of visible words from the start of the passage. It never decreases. */
  revealedCount: number;
  prompt: RecitationPrompt | null;
  /** True when the last utterance ended in speech that was not understood. */
  isSpeechUnclear: boolean;
}

const MARK_STATES: Record<WordMark['kind'], WordState> = {
  mistake: { underline: 'solid' },
  skipped: { visibility: 'faded' },
  hinted: { visibility: 'faded' },
  similar: { underline: 'dotted' },
  unclear: {},
};

export function getWordState({ alignment, revealedCount }: RecitationProgress, position: number): WordState {
  if (position >= revealedCount) return { visibility: position === revealedCount ? 'current' : 'hidden' };
  const mark = alignment.marks.get(position);
  const hasMarginMark = alignment.extraWords.some((extraWord) => extraWord.position === position);
  return { ...(mark && MARK_STATES[mark.kind]), hasMarginMark };
}

/** Returns the latest mark among the last few revealed words, or null. */
export function findRecentMark({
  alignment,
  revealedCount,
}: RecitationProgress): Pick<Stumble, 'kind' | 'position'> | null {
  for (let position = revealedCount - 1; position >= revealedCount - RECENT_WORD_COUNT; position -= 1) {
    const mark = alignment.marks.get(position);
    if (mark && mark.kind !== 'unclear') return { kind: mark.kind, position };
  }
  return null;
}
