import { countLetters } from './marks';
import { parseDestination } from '../quran/parseDestination';
import { normalizeDigits } from '../text/normalizeText';

/** Apps disagree about which of the two ornate brackets opens. */
const QUOTATION = /[﴿﴾{]([^﴿﴾{}]*)[﴿﴾}]/;
/** A citation such as [البقرة: 255] or (255), or a bare ayah number. */
const CITATION_OR_NUMBER = /[[(][^[\]()\d]*\d[^[\]()]*[\])]|\d+/;
/** The only Arabic phrase ligature of the Quran that Unicode does not decompose. */
const BASMALAH_LIGATURE = '\uFDFD';

function hasLetters(text: string): boolean {
  return countLetters(text.normalize('NFKD')) > 0;
}

function isNumberedReference(query: string): boolean {
  if (!/\d/.test(query)) return false;
  const { destinations, error } = parseDestination(query);
  return destinations.length > 0 || error !== undefined;
}

/**
 * Returns the first ayah of a passage pasted from another app, without its number, its citation or the text
 * around its brackets. Any other query, including a reference such as البقرة 255, keeps all its words.
 */
export function extractSearchText(query: string): string {
  const text = normalizeDigits(query).replaceAll(BASMALAH_LIGATURE, ' بسم الله الرحمن الرحيم ');
  const quotation = QUOTATION.exec(text)?.[1] ?? '';
  const isQuoted = hasLetters(quotation);
  if (!isQuoted && isNumberedReference(text)) return text;
  return (isQuoted ? quotation : text).split(CITATION_OR_NUMBER).find(hasLetters) ?? text;
}
