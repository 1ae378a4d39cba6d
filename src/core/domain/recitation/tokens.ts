import { normalizeText } from '../text/normalizeText';

const TOKEN_SEPARATORS = /[\s.,:;!?"()[\]«»،؛؟﴾﴿…-]+/;

export interface Token {
  /** The comparison form. */
  key: string;
  /** The recogniser's own spelling, which the summary shows. */
  text: string;
}

/** Splits a transcript into words. Punctuation and ayah numbers are dropped. */
export function splitTokens(transcript: string): Token[] {
  return transcript.split(TOKEN_SEPARATORS).flatMap((text) => {
    const keys = normalizeText(text)
      .split(/[ \d]+/)
      .filter(Boolean);
    return keys.map((key) => ({ key, text: keys.length === 1 ? text : key }));
  });
}

export function joinTokenTexts(tokens: readonly Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** Returns one key per Mushaf word of an ayah. A word that plain spelling splits becomes one key. */
export function listWordKeys(plainWords: readonly string[]): string[] {
  return normalizeText(plainWords.map((word) => word.replaceAll(' ', '')).join(' ')).split(' ');
}

/** Folds spellings that sound alike: hamza, doubled letters, and a final alef, ya or ta. */
export function createSoundKey(key: string): string {
  return key
    .replaceAll('ء', '')
    .replace(/(.)\1+/g, '$1')
    .replace(/وا$/, 'و')
    .replace(/ي$/, 'ا')
    .replace(/ت$/, 'ه');
}
