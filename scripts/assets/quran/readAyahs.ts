import { distance } from 'fastest-levenshtein';

import { getAyahJuz, getAyahPage, getAyahReference } from '@/src/core/domain/quran/quranIndex';
import { splitWords } from '@/src/core/domain/quran/splitWords';
import type { Ayah } from '@/src/core/domain/quran/types';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

import { readAyahTexts } from './sources';

const MAX_TOKENS_PER_WORD = 3;
const DAGGER_ALEF = '\u0670';

interface Grouping {
  cost: number;
  groups: string[];
}

/** Gives each Uthmani word one to three consecutive plain tokens, minimising the total edit distance. */
function groupPlainTokens(words: string[], tokens: string[]): string[] {
  if (words.length === tokens.length) return tokens;

  let bestByTokenCount = new Map<number, Grouping>([[0, { cost: 0, groups: [] }]]);
  for (const word of words) {
    const letters = normalizeText(word.replaceAll(DAGGER_ALEF, 'ا'));
    const extended = new Map<number, Grouping>();
    for (const [start, grouping] of bestByTokenCount) {
      const lastEnd = Math.min(start + MAX_TOKENS_PER_WORD, tokens.length);
      for (let end = start + 1; end <= lastEnd; end += 1) {
        const group = tokens.slice(start, end);
        const cost = grouping.cost + distance(letters, normalizeText(group.join('')));
        if (cost < (extended.get(end)?.cost ?? Infinity)) {
          extended.set(end, { cost, groups: [...grouping.groups, group.join(' ')] });
        }
      }
    }
    bestByTokenCount = extended;
  }

  const best = bestByTokenCount.get(tokens.length);
  if (!best)
    throw new Error(`cannot map ${tokens.length} plain tokens onto the words of "${words.join(' ')}"`);
  return best.groups;
}

/** The Uthmani text stays unnormalised: NFC would change 5,722 ayahs. */
export function readAyahs(): Ayah[] {
  const plainTexts = readAyahTexts('tanzil-simple-clean');
  return readAyahTexts('hafs').map((textUthmani, index) => {
    const reference = getAyahReference(index + 1);
    const words = splitWords(textUthmani);
    const tokens = plainTexts[index].split(/\s+/).filter((token) => /[\u0621-\u064A]/.test(token));
    return {
      ...reference,
      id: index + 1,
      page: getAyahPage(reference),
      juz: getAyahJuz(reference),
      textUthmani,
      textPlain: tokens.join(' '),
      words,
      plainWords: groupPlainTokens(words, tokens),
    };
  });
}
