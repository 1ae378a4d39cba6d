const MAX_WORD_COUNT = 24;
const CONTEXT_WORD_COUNT = 6;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

export interface Excerpt {
  /** Alternating runs of matched and unmatched words. */
  segments: ExcerptSegment[];
  isStartOmitted: boolean;
  isEndOmitted: boolean;
}

/** Returns a short ayah whole, and of a long one the words around its first match. */
export function createExcerpt(words: string[], matchedIndexes: number[]): Excerpt {
  const start = Math.max(0, Math.min(matchedIndexes[0] - CONTEXT_WORD_COUNT, words.length - MAX_WORD_COUNT));
  let end = Math.min(words.length, start + MAX_WORD_COUNT);
  while (matchedIndexes.includes(end)) end += 1;

  const segments: ExcerptSegment[] = [];
  for (let index = start; index < end; index += 1) {
    const isMatch = matchedIndexes.includes(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += ` ${words[index]}`;
    } else {
      segments.push({ text: words[index], isMatch });
    }
  }
  return { segments, isStartOmitted: start > 0, isEndOmitted: end < words.length };
}
