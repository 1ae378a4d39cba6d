const ZERO_DIGIT_CODES = { arabicIndic: 0x0660, persian: 0x06f0 };

// Combining marks, tatweel, Quranic annotation signs, bidi controls and apostrophes.
const IGNORED_CHARACTERS =
  /[\u0300-\u036F\u0610-\u061A\u061C\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF'`\u2018\u2019\u02BB\u02BC\u02BE\u02BF]/g;
const SEPARATORS = /[^a-z0-9\u00DF-\u024F\u0621-\u064A\u0671-\u06D3]+/g;
const BIDI_CONTROLS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

const CANONICAL_LETTERS: Record<string, string> = {
  '\u0671': 'ا', // alef wasla
  '\u0649': 'ي', // alef maqsura
  '\u06CC': 'ي', // Persian ya
  '\u06D2': 'ي', // Urdu ya barree
  '\u0629': 'ه', // ta marbuta
  '\u06C3': 'ه', // Urdu ta marbuta
  '\u06C1': 'ه', // Urdu heh goal
  '\u06BE': 'ه', // Urdu heh doachashmee
  '\u06D5': 'ه', // base of Persian heh with ya
  '\u06A9': 'ك', // Persian kaf
  '\u06AA': 'ك', // swash kaf
  '\u06BA': 'ن', // Urdu noon ghunna
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(CANONICAL_LETTERS).join('')}]`, 'g');

/** Converts Arabic-Indic and Persian digits to ASCII and removes bidi controls. */
export function normalizeDigits(text: string): string {
  return text.replace(BIDI_CONTROLS, '').replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => {
    const code = digit.charCodeAt(0);
    const zeroCode =
      code >= ZERO_DIGIT_CODES.persian ? ZERO_DIGIT_CODES.persian : ZERO_DIGIT_CODES.arabicIndic;
    return String(code - zeroCode);
  });
}

/**
 * Returns the comparison form of Arabic or Latin text: lower-case letters and ASCII digits, separated by
 * single spaces. NFKD expands presentation forms and splits each hamza from its seat.
 */
export function normalizeText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_LETTERS, (letter) => CANONICAL_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Parses a typed whole number with an optional sign, in any supported digits. Returns null otherwise. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text).trim().replace('\u2212', '-');
  return /^[+-]?\d{1,9}$/.test(digits) ? Number(digits) : null;
}
