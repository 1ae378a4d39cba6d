const ARABIC_BLOCK_START = 0x0600;
const ARABIC_LETTERS = /[\u0621-\u064A]/g;
const OTHER_CHARACTERS = /[^\u0621-\u064A \n]/g;
/** Above every encoded letter, so a query with a digit or a Latin letter matches nothing. */
const UNMATCHED_CHARACTER = '~';

/**
 * Maps each letter of normalised text to one ASCII character. SQLite and Hermes store that in one byte
 * instead of two, which halves the time to load the letters and the memory that they take.
 */
export function encodeLetters(normalizedText: string): string {
  return normalizedText
    .replace(OTHER_CHARACTERS, UNMATCHED_CHARACTER)
    .replace(ARABIC_LETTERS, (letter) => String.fromCharCode(letter.charCodeAt(0) - ARABIC_BLOCK_START));
}

export function countEncodedLetters(encodedText: string): number {
  return encodedText.replaceAll(' ', '').length;
}
