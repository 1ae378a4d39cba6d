import type { AyahReference } from '../quran/types';

/** A word or an end-of-ayah marker. A marker's `wordIndex` equals the word count of its ayah. */
export interface PageWord extends AyahReference {
  wordIndex: number;
  isMarker: boolean;
  /** Codes of this page's font. Any other font draws other words for them. */
  glyphs: string;
  widthEm: number;
}

export type PageLine =
  | { type: 'header'; surah: number }
  | { type: 'basmalah' }
  | { type: 'text'; isCentered: boolean; words: PageWord[] };

export interface PageAyah extends AyahReference {
  textUthmani: string;
}

export interface PageContent {
  page: number;
  lines: PageLine[];
  /** Advance width of U+FC41, which is drawn apart from its word to avoid the font's stray kerning. */
  firstGlyphWidthEm: number;
  ayahs: PageAyah[];
}

export interface WordState {
  /** `current` is a hidden word with the cursor on it. Markers should stay visible. */
  visibility?: 'hidden' | 'current' | 'faded';
  isHighlighted?: boolean;
  underline?: 'solid' | 'dotted';
  /** Draws a mark in the margin of the word's line. */
  hasMarginMark?: boolean;
}

export type WordStateResolver = (word: PageWord) => WordState | undefined;
