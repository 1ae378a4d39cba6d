import type { Cursor } from './findBestMatches';

export interface WordMark {
  /** `unclear` is a word that was passed while the speech was not understood. It is neither right nor wrong. */
  kind: 'mistake' | 'skipped' | 'similar' | 'hinted' | 'unclear';
  heardText?: string;
}

export interface ExtraWord {
  /** The word that followed it. */
  position: number;
  heardText: string;
}

export interface Alignment extends Cursor {
  /** A reached word without a mark is correct. */
  marks: ReadonlyMap<number, WordMark>;
  extraWords: readonly ExtraWord[];
}

export const INITIAL_ALIGNMENT: Alignment = {
  position: 0,
  reachedCount: 0,
  marks: new Map(),
  extraWords: [],
  isAfterUnclearSpeech: false,
};

type Verdict = 'correct' | 'mistake' | 'skipped' | 'pending';

const VERDICTS: Record<WordMark['kind'], Verdict> = {
  mistake: 'mistake',
  skipped: 'skipped',
  hinted: 'skipped',
  similar: 'correct',
  unclear: 'pending',
};

export function getVerdict({ marks, reachedCount }: Alignment, position: number): Verdict {
  const mark = marks.get(position);
  if (mark) return VERDICTS[mark.kind];
  return position < reachedCount ? 'correct' : 'pending';
}

/** Forgets everything from `position` on, so that the reciter can try again from there. */
export function rewindAlignment(alignment: Alignment, position: number): Alignment {
  return {
    position,
    reachedCount: position,
    marks: new Map([...alignment.marks].filter(([markPosition]) => markPosition < position)),
    extraWords: alignment.extraWords.filter((extraWord) => extraWord.position < position),
    isAfterUnclearSpeech: false,
  };
}
