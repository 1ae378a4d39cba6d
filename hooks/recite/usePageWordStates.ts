import { useMemo } from 'react';

import { useStore } from '@/providers/useStore';
import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';
import type { WordState, WordStateResolver } from '@/src/core/domain/mushaf/types';
import { getWordState } from '@/src/core/domain/recitation/progress';

/** Keeps the resolver's identity until a word of `page` changes, so that no other page is redrawn. */
export function usePageWordStates({ passage, progress }: RecitationTracker, page: number): WordStateResolver {
  const positions = useMemo(() => passage.listPagePositions(page), [passage, page]);
  const serializedStates = useStore(progress, (state) =>
    JSON.stringify(positions.map((position) => getWordState(state, position))),
  );
  return useMemo(() => {
    const states: WordState[] = JSON.parse(serializedStates);
    return (word) => {
      const position = word.isMarker ? null : passage.findPosition(word);
      return position === null ? undefined : states[position - positions[0]];
    };
  }, [passage, positions, serializedStates]);
}
