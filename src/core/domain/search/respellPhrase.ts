import { encodeLetters } from './encodeLetters';

/** Each spelling costs up to one scan of the text, so their number is limited. */
const MAX_SPELLING_COUNT = 12;
const MIN_JOINED_WORD_LENGTH = 2;
/** These do not connect to the next letter, so a missing space after one of them is invisible. */
const NON_JOINING_LETTERS = 'ادذرزوء';

/**
 * From spellings in common use to the one in the plain text. They apply to one word of the output of
 * `normalizeText`, in which a hamza on a seat has become its seat.
 */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // Joined words
  [/^([وف]?(?:يا|ها|ما|لا|عبد))(?=.)/, '$1 '], // ياأيها, هاأنتم, لاريب, عبدالرحمن
  [/(\S{2})الله$/, '$1 الله'], // بسمالله
  // Hamza
  [/وو(?=\S)|او(?=ن$)/, 'ءو'], // رؤوف, يقرأون
  [/وو/, 'يو'], // مسؤولا, يستهزؤون
  [/ووو/, 'وءو'], // الموؤودة
  [/اوا$/, 'اءوا'], // جاؤا
  [/اءا$|اي$|اا$/, 'اء'], // سواءا, هؤلائ, السماأ
  [/(\S[اس])ء(?=[^ا ])/, '$1ي'], // اسراءيل, مسءولا
  [/شيءا/, 'شييا'],
  [/س[يء]ل/, 'سال'], // يسئلونك
  [/اءه$/, 'اه'], // امراءة
  // Long vowels
  [/سموات/, 'سماوات'],
  [/رحمان/, 'رحمن'],
  [/داود/, 'داوود'],
  [/اسحق/, 'اسحاق'],
  [/اسمعيل/, 'اسماعيل'],
  [/(ه)ا(ذ|ولا)/, '$1$2'], // هاذا, هاؤلاء
  [/ذالك/, 'ذلك'],
  [/لاكن/, 'لكن'],
  [/اولايك/, 'اوليك'],
  // Endings
  [/و$/, 'وا'], // آمنو
  [/ا$/, 'اء'], // السما
  [/ا$/, 'ي'], // الضحا, الزنا
];

/** The trailing space makes the second part a whole word, because most word starts follow most word ends. */
function listSplits(word: string): string[] {
  const splits: string[] = [];
  for (let index = MIN_JOINED_WORD_LENGTH; index <= word.length - MIN_JOINED_WORD_LENGTH; index += 1) {
    if (NON_JOINING_LETTERS.includes(word[index - 1])) {
      splits.push(`${word.slice(0, index)} ${word.slice(index)} `);
    }
  }
  return splits;
}

/** Returns `word` first, and each spelling with `separator` after it. The rules are cumulative. */
function listSpellings(word: string, separator: string): string[] {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of RESPELLINGS) {
    if (spellings.size >= MAX_SPELLING_COUNT) break;
    for (const spelling of [...spellings]) spellings.add(spelling.replace(pattern, replacement));
  }
  const respellings = [...spellings].map((spelling) => spelling + separator);
  return [...new Set([...respellings, ...listSplits(word)])].slice(0, MAX_SPELLING_COUNT);
}

/**
 * Gives each word of `phrase` the first of its spellings with which the phrase so far occurs in `letters`.
 * A word that fits as typed stays, so يأمر never becomes the start of يا مريم. Returns null at the first word
 * that has no such spelling, which keeps a long query with no match as cheap as a short one.
 */
export function respellPhrase(phrase: string, letters: string): string | null {
  const words = phrase.split(' ');
  let respelledPhrase = '';
  // A longer phrase cannot occur before the first occurrence of its own start.
  let firstOffset = 0;

  function appendIfOccurs(text: string): boolean {
    const offset = letters.indexOf(encodeLetters(respelledPhrase + text), firstOffset);
    if (offset === -1) return false;
    respelledPhrase += text;
    firstOffset = offset;
    return true;
  }

  for (const [index, word] of words.entries()) {
    const spellings = listSpellings(word, index < words.length - 1 ? ' ' : '');
    if (spellings.length === 1) {
      respelledPhrase += spellings[0];
    } else if (!spellings.some(appendIfOccurs)) {
      return null;
    }
  }
  return respelledPhrase;
}
