import { getAyahId, getAyahPage, getPageRange, getSurahRange } from '../quran/quranIndex';
import type { AyahRange, AyahReference } from '../quran/types';
import { parseInteger } from '../text/normalizeText';

interface Interval {
  from: number;
  to: number;
}

/** Names the field whose number is not from `minimum` to `maximum`. */
export interface IntervalError {
  field: keyof Interval;
  minimum: number;
  maximum: number;
}

/** Parses two typed numbers from 1 to `maximum`. An empty `toText` means the single number `fromText`. */
export function parseInterval(fromText: string, toText: string, maximum: number): Interval | IntervalError {
  const from = parseInteger(fromText);
  if (from === null || from < 1 || from > maximum) return { field: 'from', minimum: 1, maximum };
  const to = toText.trim() === '' ? from : parseInteger(toText);
  if (to === null || to < from || to > maximum) return { field: 'to', minimum: from, maximum };
  return { from, to };
}

export function getPagesRange(fromPage: number, toPage: number): AyahRange {
  return { from: getPageRange(fromPage).from, to: getPageRange(toPage).to };
}

/** "Recite from here" runs to the end of the surah. The reciter stops wherever they like. */
export function getRestOfSurah(from: AyahReference): AyahRange {
  return { from, to: getSurahRange(from.surah).to };
}

export function measureRange({ from, to }: AyahRange): {
  ayahCount: number;
  fromPage: number;
  toPage: number;
} {
  return {
    ayahCount: getAyahId(to) - getAyahId(from) + 1,
    fromPage: getAyahPage(from),
    toPage: getAyahPage(to),
  };
}
