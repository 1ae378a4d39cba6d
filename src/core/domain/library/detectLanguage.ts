import type { Language } from '../preferences/preferences';

const LATIN_OR_ARABIC_LETTER = /[A-Za-z\u0621-\u064A\u0671-\u06D3]/;

/** Returns the language whose font and direction suit `text`, by its first letter, or null if it has none. */
export function detectLanguage(text: string): Language | null {
  const firstLetter = LATIN_OR_ARABIC_LETTER.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return firstLetter <= 'z' ? 'en' : 'ar';
}
