import type { Ayah } from '../quran/types';

const MAX_PRECEDING_TOKEN_COUNT = 12;
const MAX_FOLLOWING_TOKEN_COUNT = 8;
/** A word with fewer words before it in its ayah also gets the end of the previous ayah as its cue. */
const MIN_CUE_WORD_COUNT = 2;

export type ContextToken =
  { type: 'word'; text: string } | { type: 'ayahEnd'; ayah: number } | { type: 'omission' };

export interface WordContext {
  precedingTokens: ContextToken[];
  word: string;
  followingTokens: ContextToken[];
}

const OMISSION: ContextToken = { type: 'omission' };

function listTokens({ words, ayah }: Ayah): ContextToken[] {
  return [...words.map((text): ContextToken => ({ type: 'word', text })), { type: 'ayahEnd', ayah }];
}

/** Returns the word at `wordIndex` with its neighbours, limited so that a long ayah fits on one card. */
export function getWordContext(ayah: Ayah, wordIndex: number, previousAyah?: Ayah): WordContext {
  const tokens = listTokens(ayah);
  const cueTokens = previousAyah && wordIndex < MIN_CUE_WORD_COUNT ? listTokens(previousAyah) : [];
  const preceding = [...cueTokens, ...tokens.slice(0, wordIndex)];
  const following = tokens.slice(wordIndex + 1);
  return {
    precedingTokens:
      preceding.length > MAX_PRECEDING_TOKEN_COUNT
        ? [OMISSION, ...preceding.slice(1 - MAX_PRECEDING_TOKEN_COUNT)]
        : preceding,
    word: ayah.words[wordIndex],
    followingTokens:
      following.length > MAX_FOLLOWING_TOKEN_COUNT
        ? [...following.slice(0, MAX_FOLLOWING_TOKEN_COUNT - 1), OMISSION]
        : following,
  };
}
