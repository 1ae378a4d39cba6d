/** The share of an excerpt that comes before its first match. */
const LEADING_CONTEXT_RATIO = 0.25;

export const RESULT_WORD_COUNT = 24;

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

interface Excerpt {
  /** Alternating runs of matched and unmatched words. */
  segments: ExcerptSegment[];
  isStartOmitted: boolean;
  isEndOmitted: boolean;
}

/**
 * Returns up to `wordCount` whole words around the first match, or from the start when there is none.
 * It grows to the end of a matched phrase that the limit would cut.
 */
export function createExcerpt(words: string[], matchedIndexes: number[], wordCount: number): Excerpt {
  const preferredStart = (matchedIndexes[0] ?? 0) - Math.floor(wordCount * LEADING_CONTEXT_RATIO);
  const start = Math.max(0, Math.min(preferredStart, words.length - wordCount));
  let end = Math.min(words.length, start + wordCount);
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
