import type { Preferences } from '../preferences/preferences';

export type Spelling = Preferences['searchSpelling'];

/** The whole Quran in one spelling, normalised by the asset build. */
export interface SearchText {
  /** One line per ayah, through `encodeLetters`. Every word, even the last, is followed by a space. */
  letters: string;
  /** The offset in `letters` of each ayah's line, then the length of `letters`. */
  lineStarts: number[];
  /** The encoded marks of each character of `letters`. Empty in the plain spelling. */
  marks: string;
}

export type SearchTexts = Record<Spelling, SearchText>;

/** What a query looks for in one `SearchText`. */
export interface SearchPattern {
  /** Equivalent spellings of the query, encoded like `SearchText.letters`. */
  phrases: string[];
  /** One mark mask per letter of the query. Empty when marks do not matter. */
  markMasks: number[];
}

export interface SearchMatches {
  /** The spelling that produced the matches, which differs from the chosen one after a fallback. */
  spelling: Spelling;
  pattern: SearchPattern;
  /** Every matching ayah, in Mushaf order. */
  ayahIds: number[];
}
