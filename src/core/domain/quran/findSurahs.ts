import { distance } from 'fastest-levenshtein';

import { SURAHS } from './quranIndex';
import { normalizeText } from '../text/normalizeText';

const MIN_SUBSTRING_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 5;

/** Other names in common use. */
const ALIASES: Record<number, string[]> = {
  3: ['Imran', 'Aal e Imran', 'عمران'],
  9: ['Baraah', 'براءة'],
  17: ['Bani Israil', 'بني إسرائيل'],
  36: ['ياسين'],
  38: ['صاد'],
  40: ['Al-Mumin', 'المؤمن'],
  50: ['قاف'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  94: ['Al-Inshirah', 'الانشراح'],
  111: ['Al-Lahab', 'اللهب'],
  112: ['At-Tawhid', 'التوحيد'],
};

/** Folds the article and the vowel spellings in which transliterations differ: "Yaseen" equals "Ya-Sin". */
function createNameKey(name: string): string {
  return normalizeText(name)
    .replace(/^(surah|surat|sura|سوره) /, '')
    .replace(/^([ae](l|n|r|s|sh|t|th|d|dh|z) |ال)/, '')
    .replaceAll(' ', '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');
}

let nameKeysBySurah: string[][] | undefined;

function getNameKeys(): string[][] {
  nameKeysBySurah ??= SURAHS.map(({ number, nameArabic, nameEnglish }) =>
    [nameArabic, nameEnglish, nameEnglish.replace('-', ''), ...(ALIASES[number] ?? [])].map(createNameKey),
  );
  return nameKeysBySurah;
}

/** Returns the surahs named by `query`: exact names, else names that start with it, contain it, or differ by a letter. */
export function findSurahs(query: string): number[] {
  const queryKey = createNameKey(query);
  if (queryKey === '') return [];

  const matchers: ((key: string) => boolean)[] = [
    (key) => key === queryKey,
    (key) => key.startsWith(queryKey),
    (key) => queryKey.length >= MIN_SUBSTRING_LENGTH && key.includes(queryKey),
    (key) => queryKey.length >= MIN_MISSPELLING_LENGTH && distance(key, queryKey) <= 1,
  ];
  for (const isMatch of matchers) {
    const surahs = getNameKeys().flatMap((keys, index) => (keys.some(isMatch) ? [index + 1] : []));
    if (surahs.length > 0) return surahs;
  }
  return [];
}

/** Returns true when `query` is a whole name of a surah, not merely a part of one. */
export function isSurahName(query: string): boolean {
  const queryKey = createNameKey(query);
  return getNameKeys().some((keys) => keys.includes(queryKey));
}
