import { splitSegmentWords, type TextSegment } from '@/src/core/domain/adhkar/hisn';
import { localizeDigits } from '@/src/core/domain/format/Formatter';
import { getAyahId } from '@/src/core/domain/quran/quranIndex';
import type { Ayah, AyahRange } from '@/src/core/domain/quran/types';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

import { restoreMarkOrder } from './typography';

const BASMALAH = [...'بسم الله الرحمن الرحيم'].map((letter) => `${letter}\\p{M}*`).join('');
const BASMALAH_WITH_SEPARATORS = new RegExp(`[.،]?\\s*(${BASMALAH})\\s*(?=﴿)`, 'gu');
const QURAN_TEXT = new RegExp(`((?<=﴿)[^﴾]+|${BASMALAH}(?=\\n﴿))`, 'u');

interface QuranWord {
  text: string;
  searchWord: string;
  /** The ayah's number, on its last word only. */
  endedAyah: number | null;
}

/** Drops the letters on which Uthmani and plain spelling differ. */
function getSkeleton(text: string): string {
  return normalizeText(text).replace(/[اويء ]/g, '');
}

function listQuranWords(ayahs: readonly Ayah[]): QuranWord[] {
  return ayahs.flatMap(({ words, plainWords, ayah }) =>
    words.map((text, index) => ({
      text,
      searchWord: normalizeText(plainWords[index]),
      endedAyah: index === words.length - 1 ? ayah : null,
    })),
  );
}

/** Returns the consecutive words of `range` that spell `passage`. */
function findPassageWords(passage: string, { from, to }: AyahRange, ayahs: readonly Ayah[]): QuranWord[] {
  const words = listQuranWords(ayahs.slice(getAyahId(from) - 1, getAyahId(to)));
  const expectedSkeleton = getSkeleton(passage);
  for (let start = 0; start < words.length; start += 1) {
    let skeleton = '';
    for (let end = start; end < words.length && expectedSkeleton.startsWith(skeleton); end += 1) {
      skeleton += getSkeleton(words[end].searchWord);
      if (skeleton === expectedSkeleton) return words.slice(start, end + 1);
    }
  }
  throw new Error(`passage "${passage}" does not occur in ${from.surah}:${from.ayah}-${to.ayah}`);
}

function createQuranSegment(words: readonly QuranWord[]): TextSegment {
  // The Hafs font draws Arabic-Indic digits as the end-of-ayah marker.
  const wordTexts = words.map(({ text, endedAyah }) =>
    endedAyah ? `${text}\u00A0${localizeDigits(String(endedAyah), 'ar')}` : text,
  );
  return {
    typeface: 'quran',
    text: wordTexts.join(' '),
    searchWords: words.flatMap(({ searchWord, endedAyah }) => (endedAyah ? [searchWord, ''] : [searchWord])),
  };
}

function createDhikrSegment(text: string): TextSegment {
  return {
    typeface: 'dhikr',
    text: restoreMarkOrder(text),
    searchWords: splitSegmentWords(text).map(normalizeText),
  };
}

/**
 * Splits `text` by typeface. Each passage in ornate brackets is replaced by the app's Quran text of the next
 * entry of `ranges`, and so is a basmalah before it.
 */
export function createSegments(
  text: string,
  ranges: readonly AyahRange[],
  ayahs: readonly Ayah[],
): TextSegment[] {
  const parts = text.replace(BASMALAH_WITH_SEPARATORS, '\n$1\n').trim().split(QURAN_TEXT);
  let rangeIndex = 0;
  return parts.flatMap((part, partIndex) => {
    // `split` puts each captured match at an odd index.
    if (partIndex % 2 === 0) return part === '' ? [] : createDhikrSegment(part);

    const isBasmalah = !parts[partIndex - 1].endsWith('﴿');
    if (isBasmalah) {
      return createQuranSegment(listQuranWords([ayahs[0]]).map((word) => ({ ...word, endedAyah: null })));
    }
    rangeIndex += 1;
    return createQuranSegment(findPassageWords(part, ranges[rangeIndex - 1], ayahs));
  });
}
