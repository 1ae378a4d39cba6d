import generatedIndex from '@/assets/generated/quranIndex.json';

import { AYAH_COUNT, JUZ_COUNT, PAGE_COUNT, QUARTER_COUNT, QUARTERS_PER_JUZ, SURAH_COUNT } from './constants';
import type { AyahRange, AyahReference, QuranIndex, Surah } from './types';

const { surahs, pageStarts, quarterStarts, sajdahs } = generatedIndex as QuranIndex;
const surahStarts = surahs.map((surah) => surah.firstAyahId);
const juzStarts = quarterStarts.filter((_, index) => index % QUARTERS_PER_JUZ === 0);

export const SURAHS: readonly Surah[] = surahs;

function assertInRange(name: string, value: number, maximum: number): void {
  if (!Number.isInteger(value) || value < 1 || value > maximum) {
    throw new RangeError(`${name} must be between 1 and ${maximum}, received ${value}`);
  }
}

/** Returns the 1-based number of the division that contains `ayahId`. */
function findDivision(starts: number[], ayahId: number): number {
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle] <= ayahId) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function getDivisionRange(starts: number[], division: number): AyahRange {
  const nextStart = division < starts.length ? starts[division] : AYAH_COUNT + 1;
  return { from: getAyahReference(starts[division - 1]), to: getAyahReference(nextStart - 1) };
}

export function getSurah(surah: number): Surah {
  assertInRange('surah', surah, SURAH_COUNT);
  return surahs[surah - 1];
}

export function getAyahId({ surah, ayah }: AyahReference): number {
  const { firstAyahId, ayahCount } = getSurah(surah);
  assertInRange('ayah', ayah, ayahCount);
  return firstAyahId + ayah - 1;
}

export function getAyahReference(ayahId: number): AyahReference {
  assertInRange('ayahId', ayahId, AYAH_COUNT);
  const surah = findDivision(surahStarts, ayahId);
  return { surah, ayah: ayahId - surahStarts[surah - 1] + 1 };
}

export function getAyahPage(reference: AyahReference): number {
  return findDivision(pageStarts, getAyahId(reference));
}

export function getAyahJuz(reference: AyahReference): number {
  return findDivision(juzStarts, getAyahId(reference));
}

/** Returns the hizb quarter, from 1 to 240. */
export function getAyahQuarter(reference: AyahReference): number {
  return findDivision(quarterStarts, getAyahId(reference));
}

export function isSajdahAyah(reference: AyahReference): boolean {
  return sajdahs.includes(getAyahId(reference));
}

export function getSurahRange(surah: number): AyahRange {
  assertInRange('surah', surah, SURAH_COUNT);
  return getDivisionRange(surahStarts, surah);
}

/** Every page of this print starts and ends at an ayah boundary. */
export function getPageRange(page: number): AyahRange {
  assertInRange('page', page, PAGE_COUNT);
  return getDivisionRange(pageStarts, page);
}

export function getJuzRange(juz: number): AyahRange {
  assertInRange('juz', juz, JUZ_COUNT);
  return getDivisionRange(juzStarts, juz);
}

export function getQuarterRange(quarter: number): AyahRange {
  assertInRange('quarter', quarter, QUARTER_COUNT);
  return getDivisionRange(quarterStarts, quarter);
}
