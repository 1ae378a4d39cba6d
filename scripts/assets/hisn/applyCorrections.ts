import type { AyahRange } from '@/src/core/domain/quran/types';

export interface StepStart {
  /** The step's first words. The first step has none. */
  from?: string;
  target: number;
}

type Change =
  | { replace: string; with: string }
  /** Space-separated words. Each replaces the words that have its letters and only some of its marks. */
  | { vowels: string }
  | { target: number }
  | { steps: StepStart[] }
  /** One "surah:first-last" per passage in ornate brackets. */
  | { ayahs: string[] };

/** `ids` holds "category.item" source positions, zero-based, or "title.chapter". */
export type Correction = { ids: string[]; reason: string } & Change;

export interface Draft {
  text: string;
  steps: StepStart[];
  ayahRanges: AyahRange[];
}

const WORD = /[\u0621-\u0652]+/g;
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/** Returns the index of `phrase`, which must occur exactly once in `text`. */
export function findUniquePhrase(text: string, phrase: string): number {
  const parts = text.split(phrase.normalize('NFC'));
  if (parts.length !== 2) throw new Error(`"${phrase}" must occur once, found ${parts.length - 1} times`);
  return parts[0].length;
}

function addsOnlyMarks(word: string, vowelledWord: string): boolean {
  const letters = word.match(LETTER_WITH_MARKS) ?? [];
  const vowelledLetters = vowelledWord.match(LETTER_WITH_MARKS) ?? [];
  return (
    word.length < vowelledWord.length &&
    letters.length === vowelledLetters.length &&
    letters.every((letter, index) =>
      [...letter].every((character) => vowelledLetters[index].includes(character)),
    )
  );
}

function completeVowels(drafts: Draft[], vowels: string): void {
  const vowelledWords = vowels.normalize('NFC').trim().split(/\s+/);
  const unusedWords = new Set(vowelledWords);
  for (const draft of drafts) {
    draft.text = draft.text.replace(WORD, (word) => {
      const candidates = vowelledWords.filter((vowelledWord) => addsOnlyMarks(word, vowelledWord));
      if (candidates.length > 1) throw new Error(`"${word}" matches each of ${candidates.join(', ')}`);
      unusedWords.delete(candidates[0]);
      return candidates[0] ?? word;
    });
  }
  if (unusedWords.size > 0) throw new Error(`no word lacks the marks of ${[...unusedWords].join(', ')}`);
}

function parseAyahRange(key: string): AyahRange {
  const [surah, firstAyah, lastAyah = firstAyah] = key.split(/[:-]/).map(Number);
  return { from: { surah, ayah: firstAyah }, to: { surah, ayah: lastAyah } };
}

function applyChange(draft: Draft, change: Exclude<Change, { vowels: string }>): void {
  if ('replace' in change) {
    findUniquePhrase(draft.text, change.replace);
    draft.text = draft.text.replace(change.replace.normalize('NFC'), change.with.normalize('NFC'));
  } else if ('target' in change) {
    if (draft.steps[0].target === change.target) throw new Error(`target is already ${change.target}`);
    draft.steps = [{ target: change.target }];
  } else if ('steps' in change) {
    draft.steps = change.steps;
  } else {
    draft.ayahRanges = change.ayahs.map(parseAyahRange);
  }
}

/** Changes `draftsById` in table order. Throws when an entry no longer applies to the source. */
export function applyCorrections(
  draftsById: ReadonlyMap<string, Draft>,
  corrections: readonly Correction[],
): void {
  for (const correction of corrections) {
    try {
      const drafts = correction.ids.map((id) => {
        const draft = draftsById.get(id);
        if (!draft) throw new Error(`id ${id} is not in the book`);
        return draft;
      });
      if ('vowels' in correction) {
        completeVowels(drafts, correction.vowels);
      } else {
        drafts.forEach((draft) => applyChange(draft, correction));
      }
    } catch (cause) {
      throw new Error(`Hisn correction of ${correction.ids.join(', ')} no longer applies: ${String(cause)}`);
    }
  }
}
