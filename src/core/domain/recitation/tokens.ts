import { normalizeText } from '../text/normalizeText';

const TOKEN_SEPARATORS = /[\s.,:;!?"()[\]«»،؛؟﴾﴿…-]+/;
const MAX_LOOP_PHRASE_LENGTH = 3;
const MIN_LOOP_COPY_COUNT = 3;
/** Matches no word, and counts as speech that was not understood. */
const LOOP_KEY = '?';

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

/** Whisper can repeat a short phrase in place of the speech. Masks each copy after the first. */
export function maskLoops(tokens: readonly Token[]): Token[] {
  const maskedTokens = [...tokens];
  for (let phraseLength = 1; phraseLength <= MAX_LOOP_PHRASE_LENGTH; phraseLength += 1) {
    let start = phraseLength;
    for (let end = phraseLength; end <= tokens.length; end += 1) {
      if (tokens.at(end)?.key === tokens[end - phraseLength].key) continue;
      if (end - start >= (MIN_LOOP_COPY_COUNT - 1) * phraseLength) {
        for (let index = start; index < end; index += 1)
          maskedTokens[index] = { ...tokens[index], key: LOOP_KEY };
      }
      start = end + 1;
    }
  }
  return maskedTokens;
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
