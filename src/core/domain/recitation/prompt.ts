import { getVerdict, type Alignment } from './alignment';
import type { Passage } from './Passage';
import { MIN_DEVIATION_TOKEN_COUNT } from './similarAyah';
import { isSameAyah } from '../quran/references';
import type { AyahReference } from '../quran/types';

const MIN_SKIPPED_RUN_LENGTH = 3;

/** A question that pauses the reveal at `position`. */
export interface RecitationPrompt {
  position: number;
  /** The number of words that "Show the words" reveals. */
  wordCount: number;
  /** The ayah into which the reciter has slipped. Without it, the words were skipped. */
  similarAyah?: AyahReference;
}

/** A skip between two ayahs that share the words before it is a slip into the later one. */
function findSlippedAyah(
  passage: Passage,
  alignment: Alignment,
  start: number,
  end: number,
): AyahReference | undefined {
  const { words } = passage;
  const isFollowed = getVerdict(alignment, end + MIN_DEVIATION_TOKEN_COUNT - 1) === 'correct';
  if (!isFollowed || start === 0 || isSameAyah(words[start], words[end])) return undefined;
  return words[start - 1].key === words[end - 1].key
    ? { surah: words[end].surah, ayah: words[end].ayah }
    : undefined;
}

/** Returns a prompt for the first run of three or more skipped words from `fromPosition` on. */
export function findSkipPrompt(
  passage: Passage,
  alignment: Alignment,
  fromPosition: number,
): RecitationPrompt | null {
  let start = fromPosition;
  for (let end = fromPosition; end <= alignment.reachedCount; end += 1) {
    if (alignment.marks.get(end)?.kind === 'skipped') continue;
    if (end - start >= MIN_SKIPPED_RUN_LENGTH) {
      return {
        position: start,
        wordCount: end - start,
        similarAyah: findSlippedAyah(passage, alignment, start, end),
      };
    }
    start = end + 1;
  }
  return null;
}
