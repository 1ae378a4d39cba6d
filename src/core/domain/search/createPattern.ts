import { encodeLetters } from './encodeLetters';
import { getMarkMasks } from './marks';
import { respellPhrase } from './respellPhrase';
import type { SearchPattern, SearchText } from './types';
import { normalizeText } from '../text/normalizeText';

type Replacement = [pattern: RegExp, replacement: string];

// Every expression below is built from constants, and applies to the output of normalizeText. The query is
// only ever their input.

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
  'وي كان',
];

/** The trailing space of a replacement makes it match only at the end of a word. */
function createCompoundReplacement(source: string, target: string): Replacement {
  return [new RegExp(`(^| )([وفل]{0,2})${source}(?: |$)`, 'g'), `$1$2${target} `];
}

const JOINS = COMPOUNDS.map((pair) => createCompoundReplacement(pair, pair.replace(' ', '')));
const SPLITS = COMPOUNDS.map((pair) => createCompoundReplacement(pair.replace(' ', ''), pair));

/** Persian and Urdu writers put a space after the conjunction, which is never a word of the text. */
const DETACHED_WAW: Replacement = [/(^| )و /g, '$1و'];

/** Spellings that also occur in the text with another meaning, so that `respellPhrase` would keep them. */
const WHOLE_WORD_RESPELLINGS: Replacement[] = [
  [/(^| )([وبل]?شي) /g, '$1$2ء '], // شئ
  [/(^| )ميه(?= |$)/g, '$1مايه'], // مئة
  [/(^| )انشاء ?الله/g, '$1ان شاء الله'],
];

/** The plain text writes most of these as a full alef: مَٰلِكِ is مالك. */
const FATHA_WITH_DAGGER_ALEF = /\u064E\u0640?\u0670/g;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function listCompoundSpellings(phrase: string): string[] {
  return [...new Set([phrase, applyReplacements(phrase, JOINS), applyReplacements(phrase, SPLITS)])];
}

export function createPlainPattern(query: string, text: SearchText): SearchPattern {
  const sources = new Set([query, query.replace(FATHA_WITH_DAGGER_ALEF, 'ا')]);
  const phrases = [...sources]
    .map((source) => applyReplacements(normalizeText(source), [DETACHED_WAW, ...WHOLE_WORD_RESPELLINGS]))
    .flatMap(listCompoundSpellings)
    .flatMap((phrase) => respellPhrase(phrase, text.letters) ?? []);
  return { phrases: [...new Set(phrases)].map(encodeLetters), markMasks: [] };
}

/** Its phrases differ only in spacing, so one list of masks fits all of them. */
export function createUthmaniPattern(query: string): SearchPattern {
  const phrases = listCompoundSpellings(applyReplacements(normalizeText(query), [DETACHED_WAW]));
  const markMasks = getMarkMasks(query);
  return {
    phrases: phrases.map(encodeLetters),
    markMasks: markMasks.some((mask) => mask !== 0) ? markMasks : [],
  };
}
