import type { Ayah } from '../quran/types';

/** A word with fewer words before it in its ayah also gets the previous ayah as its cue. */
const MIN_CUE_WORD_COUNT = 2;

export type ContextToken = { type: 'word'; text: string } | { type: 'ayahEnd'; ayah: number };

export interface WordContext {
  precedingTokens: ContextToken[];
  word: string;
  followingTokens: ContextToken[];
}

function listTokens({ words, ayah }: Ayah): ContextToken[] {
  return [...words.map((text): ContextToken => ({ type: 'word', text })), { type: 'ayahEnd', ayah }];
}

/** Splits `ayah` around the word at `wordIndex`. */
export function getWordContext(ayah: Ayah, wordIndex: number, previousAyah?: Ayah): WordContext {
  const tokens = listTokens(ayah);
  const cueTokens = previousAyah && wordIndex < MIN_CUE_WORD_COUNT ? listTokens(previousAyah) : [];
  return {
    precedingTokens: [...cueTokens, ...tokens.slice(0, wordIndex)],
    word: ayah.words[wordIndex],
    followingTokens: tokens.slice(wordIndex + 1),
  };
}
