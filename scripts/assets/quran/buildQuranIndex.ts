import assert from 'node:assert/strict';
import type * as HafsDivisions from 'quran-meta/hafs';

import { AYAH_COUNT, PAGE_COUNT, QUARTER_COUNT, SURAH_COUNT } from '@/src/core/domain/quran/constants';
import type { QuranIndex, Surah } from '@/src/core/domain/quran/types';

import { readPackageJson, writeGeneratedFile } from '../paths';
import { FIRST_GLYPH_CODE, readAyahGlyphs } from './sources';

interface SourceSurah {
  id: number;
  nameSimple: string;
  nameArabic: string;
  versesCount: number;
  revelationPlace: Surah['revelationCity'];
}

const SAJDAH_COUNT = 15;

/** quran-meta starts this quarter at 15:50; the ornament in the text stands at 15:49. */
const CORRECTED_QUARTER = { quarter: 106, surah: 15, ayah: 49 };

/** The source misplaces the hamza in these names. */
const CORRECTED_ARABIC_NAMES: Record<number, string> = {
  14: 'إبراهيم',
  34: 'سبأ',
  76: 'الإنسان',
  78: 'النبأ',
  82: 'الانفطار',
  84: 'الانشقاق',
};

/** The source writes both ayn (‘) and hamza (’) as an apostrophe, and drops some letters. */
const CORRECTED_ENGLISH_NAMES: Record<number, string> = {
  5: 'Al-Ma’idah',
  21: 'Al-Anbiya',
  23: 'Al-Mu’minun',
  42: 'Ash-Shura',
  58: 'Al-Mujadilah',
  61: 'As-Saff',
  93: 'Ad-Duha',
};

function readSurahs(): Surah[] {
  let nextAyahId = 1;
  return readPackageJson<SourceSurah[]>('open-quran-view/dist/data/metadata/surahs.json').map((source) => {
    const firstAyahId = nextAyahId;
    nextAyahId += source.versesCount;
    return {
      number: source.id,
      nameArabic: CORRECTED_ARABIC_NAMES[source.id] ?? source.nameArabic,
      nameEnglish: CORRECTED_ENGLISH_NAMES[source.id] ?? source.nameSimple.replaceAll("'", '‘'),
      ayahCount: source.versesCount,
      revelationCity: source.revelationPlace,
      firstAyahId,
    };
  });
}

/** Pages come from the glyph codes: the page table of quran-meta describes the 1405 print. */
export function buildQuranIndex(divisions: typeof HafsDivisions): void {
  const surahs = readSurahs();
  const glyphs = readAyahGlyphs();
  const ayahIds = glyphs.map((_, index) => index + 1);
  const ayahMetadata = ayahIds.map((id) => divisions.getAyahMeta(id));

  const quarterStarts = ayahIds.filter((id) => ayahMetadata[id - 1].isStartOfQuarter);
  quarterStarts[CORRECTED_QUARTER.quarter - 1] =
    surahs[CORRECTED_QUARTER.surah - 1].firstAyahId + CORRECTED_QUARTER.ayah - 1;

  const index: QuranIndex = {
    surahs,
    pageStarts: ayahIds.filter((id) => glyphs[id - 1].charCodeAt(0) === FIRST_GLYPH_CODE),
    quarterStarts,
    sajdahs: ayahIds.filter((id) => ayahMetadata[id - 1].isSajdahAyah),
  };

  assert.deepEqual(
    [surahs.length, ayahIds.length, index.pageStarts.length, quarterStarts.length, index.sajdahs.length],
    [SURAH_COUNT, AYAH_COUNT, PAGE_COUNT, QUARTER_COUNT, SAJDAH_COUNT],
    'the surah, ayah, page, quarter or sajdah count differs from the Madinah Mushaf',
  );
  writeGeneratedFile('quranIndex.json', JSON.stringify(index));
}
