import { JUZ_COUNT, PAGE_COUNT, SURAH_COUNT } from './constants';
import { findSurahs } from './findSurahs';
import { getAyahPage, getJuzRange, getSurah } from './quranIndex';
import { isValidAyah } from './references';
import type { AyahReference } from './types';
import { normalizeText } from '../text/normalizeText';

export const MAX_DESTINATION_LENGTH = 100;

type NumberedKind = 'page' | 'surah' | 'juz';

export type Destination = { kind: NumberedKind; number: number } | { kind: 'ayah'; reference: AyahReference };

/** A number outside its range, which is always from 1 to `maximum`. */
export type DestinationError =
  { kind: NumberedKind; maximum: number } | { kind: 'ayah'; maximum: number; surah: number };

/** Text that names no position gives no destinations and no error. */
export interface DestinationResult {
  destinations: Destination[];
  error?: DestinationError;
}

const MAXIMUMS: Record<NumberedKind, number> = { page: PAGE_COUNT, surah: SURAH_COUNT, juz: JUZ_COUNT };

const KEYWORDS: Record<NumberedKind, RegExp> = {
  page: /^(page|pg|p|(ال)?صفحه)$/,
  surah: /^(surah|surat|sura|(ال)?سوره)$/,
  juz: /^(juz|juzz|para|j|(ال)?جزء?|ج)$/,
};
const NUMBERED_KINDS = Object.keys(KEYWORDS) as NumberedKind[];
const AYAH_KEYWORD = / (ayah|ayat|aya|verse|(ال)?ايه)(?= \d)/;

function resolveNumber(kinds: NumberedKind[], number: number): DestinationResult {
  const destinations = kinds
    .filter((kind) => number >= 1 && number <= MAXIMUMS[kind])
    .map((kind) => ({ kind, number }));
  return destinations.length > 0
    ? { destinations }
    : { destinations, error: { kind: kinds[0], maximum: MAXIMUMS[kinds[0]] } };
}

function resolveAyah(surahs: number[], ayah: number): DestinationResult {
  const references = surahs.map((surah) => ({ surah, ayah })).filter(isValidAyah);
  if (references.length > 0 || surahs.length === 0) {
    return { destinations: references.map((reference) => ({ kind: 'ayah', reference })) };
  }
  const [surah] = surahs;
  if (surah < 1 || surah > SURAH_COUNT) return resolveNumber(['surah'], surah);
  return { destinations: [], error: { kind: 'ayah', surah, maximum: getSurah(surah).ayahCount } };
}

/** Parses "2:255", "page 50", "juz 3", a bare number, a surah name, or a surah name and an ayah number. */
export function parseDestination(input: string): DestinationResult {
  if (input.length > MAX_DESTINATION_LENGTH) return { destinations: [] };
  const text = normalizeText(input).replace(AYAH_KEYWORD, '');
  const match = /^(\D*?) ?(\d+)?(?: (\d+))?$/.exec(text);
  if (!match) return { destinations: [] };

  const [, name, firstNumber, secondNumber] = match;
  if (secondNumber) return resolveAyah([Number(firstNumber)], Number(secondNumber));
  if (!firstNumber) return { destinations: findSurahs(name).map((number) => ({ kind: 'surah', number })) };
  if (name === '') return resolveNumber(NUMBERED_KINDS, Number(firstNumber));

  const kind = NUMBERED_KINDS.find((candidate) => KEYWORDS[candidate].test(name));
  return kind
    ? resolveNumber([kind], Number(firstNumber))
    : resolveAyah(findSurahs(name), Number(firstNumber));
}

export function getDestinationPage(destination: Destination): number {
  switch (destination.kind) {
    case 'ayah':
      return getAyahPage(destination.reference);
    case 'surah':
      return getAyahPage({ surah: destination.number, ayah: 1 });
    case 'juz':
      return getAyahPage(getJuzRange(destination.number).from);
    case 'page':
      return destination.number;
  }
}
