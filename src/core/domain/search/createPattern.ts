import { encodeLetters } from './encodeLetters';
import { getMarkMasks } from './marks';
import type { SearchPattern, SearchText } from './types';
import { normalizeText } from '../text/normalizeText';

type Replacement = [pattern: RegExp, replacement: string];

// Every expression below applies to the output of normalizeText.

/** Word pairs that are written both apart and joined, in the Quran or by its readers. */
const COMPOUNDS = [
  'بعد ما',
  'كل ما',
  'اين ما',
  'حيث ما',
  'بيس ما',
  'في ما',
  'لو ما',
  'كي لا',
  'ما لي',
  'او لم',
];

/** The trailing space of a replacement makes it match only at the end of a word. */
function createCompoundReplacement(source: string, target: string): Replacement {
  return [new RegExp(`(^| )([وفل]{0,2})${source}(?: |$)`, 'g'), `$1$2${target} `];
}

const JOINS = COMPOUNDS.map((pair) => createCompoundReplacement(pair, pair.replace(' ', '')));
const SPLITS = COMPOUNDS.map((pair) => createCompoundReplacement(pair.replace(' ', ''), pair));

/** Persian and Urdu writers put a space after the conjunction, which is never a word of the text. */
const DETACHED_WAW: Replacement = [/(^| )و /g, '$1و'];

/** Spellings that also occur inside other words, so that `respellWord` would keep them. */
const WHOLE_WORD_RESPELLINGS: Replacement[] = [
  [/(^| )([وبل]?شي) /g, '$1$2ء '], // شئ
  [/(^| )ميه(?= |$)/g, '$1مايه'], // مئة
];

/** From other spellings in common use to the one in the plain text. */
const RESPELLINGS: Replacement[] = [
  [/^([وف]?(?:يا|ها|ما|لا|عبد))(?=.)/, '$1 '], // ياأيها, هاأنتم, لاريب, عبدالله
  [/([ادذرز])وو(?!د)/, '$1ءو'], // رؤوف, but not داوود
  [/([^ادذرز])وو/, '$1يو'], // مسؤولا
  [/سموات/, 'سماوات'],
  [/رحمان/, 'رحمن'],
  [/داود/, 'داوود'],
  [/اسحق/, 'اسحاق'],
  [/اسمعيل/, 'اسماعيل'],
  [/(زن|ويلت|حسرت)ا$/, '$1ي'],
];

/** The plain text writes most of these as a full alef: مَٰلِكِ is مالك. */
const FATHA_WITH_DAGGER_ALEF = /\u064E\u0640?\u0670/g;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** A word that occurs as typed stays as it is, so يأمر never turns into the start of يا مريم. */
function respellWord(word: string, text: SearchText): string {
  const respelled = applyReplacements(word, RESPELLINGS);
  return respelled === word || text.letters.includes(encodeLetters(word)) ? word : respelled;
}

function listCompoundSpellings(phrase: string): string[] {
  return [phrase, applyReplacements(phrase, JOINS), applyReplacements(phrase, SPLITS)];
}

export function createPlainPattern(query: string, text: SearchText): SearchPattern {
  const sources = new Set([query, query.replace(FATHA_WITH_DAGGER_ALEF, 'ا')]);
  const phrases = [...sources].flatMap((source) => {
    const words = applyReplacements(normalizeText(source), [DETACHED_WAW, ...WHOLE_WORD_RESPELLINGS]).split(
      ' ',
    );
    return listCompoundSpellings(words.map((word) => respellWord(word, text)).join(' '));
  });
  return { phrases: [...new Set(phrases)].map(encodeLetters), markMasks: [] };
}

/** Its phrases differ only in spacing, so one list of masks fits all of them. */
export function createUthmaniPattern(query: string): SearchPattern {
  const phrases = listCompoundSpellings(applyReplacements(normalizeText(query), [DETACHED_WAW]));
  const markMasks = getMarkMasks(query);
  return {
    phrases: [...new Set(phrases)].map(encodeLetters),
    markMasks: markMasks.some((mask) => mask !== 0) ? markMasks : [],
  };
}
