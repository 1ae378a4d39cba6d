const FATHA = 1;
const DAMMA = 2;
const KASRA = 4;
const SUKUN = 8;
const SHADDA = 16;
const DAGGER_ALEF = 32;
/** Combined with the bit of its vowel. */
const TANWEEN = 64;
const VOWELS = FATHA | DAMMA | KASRA;

/** Lists every code point that editions and keyboards use for a mark. Pause signs, hamza and madda are not compared. */
const MASKS_BY_MARK: Record<string, number | undefined> = {
  '\u064E': FATHA,
  '\u064F': DAMMA,
  '\u0650': KASRA,
  '\u064B': FATHA | TANWEEN,
  '\u0657': FATHA | TANWEEN, // open form in the Hafs font
  '\u08F0': FATHA | TANWEEN, // open form in Unicode
  '\u064C': DAMMA | TANWEEN,
  '\u065E': DAMMA | TANWEEN,
  '\u08F1': DAMMA | TANWEEN,
  '\u064D': KASRA | TANWEEN,
  '\u0656': KASRA | TANWEEN,
  '\u08F2': KASRA | TANWEEN,
  '\u06E2': TANWEEN, // the small meem that replaces the second stroke of a tanween
  '\u06ED': TANWEEN,
  '\u0652': SUKUN,
  '\u06E1': SUKUN,
  '\u06DF': SUKUN, // the silent-letter circle, which the Hafs font encodes as U+0652
  '\u0651': SHADDA,
  '\u0670': DAGGER_ALEF,
};

const LETTERS = /[\u0621-\u063A\u0641-\u064A\u0671-\u06D3\u06D5]/g;

/** Keeps an encoded mask clear of NUL, which would end a SQLite string. */
const ENCODING_OFFSET = 0x20;

export function countLetters(text: string): number {
  return text.match(LETTERS)?.length ?? 0;
}

/** Returns one bit mask per Arabic letter of `text`, so the order of a letter's marks does not matter. */
export function getMarkMasks(text: string): number[] {
  const [, ...textsAfterLetters] = text.normalize('NFKD').split(LETTERS);
  return textsAfterLetters.map((marks) =>
    Array.from(marks).reduce((mask, mark) => mask | (MASKS_BY_MARK[mark] ?? 0), 0),
  );
}

export function encodeMarkMasks(masks: number[]): string {
  return String.fromCharCode(...masks.map((mask) => mask + ENCODING_OFFSET));
}

/**
 * Returns true when the letter at `offset` carries every mark of `queryMask`. A typed vowel also decides
 * shadda and tanween, so كَذَبَ does not match كَذَّبَ.
 */
export function hasMarks(encodedMasks: string, offset: number, queryMask: number): boolean {
  const comparedBits = queryMask & VOWELS ? queryMask | SHADDA | TANWEEN : queryMask;
  return ((encodedMasks.charCodeAt(offset) - ENCODING_OFFSET) & comparedBits) === queryMask;
}
