import { getAyahReference } from '../../domain/quran/quranIndex';
import type { Ayah, AyahReference } from '../../domain/quran/types';
import { findMatchedWordIndexes } from '../../domain/search/findMatches';
import type { SearchMatches, SearchTexts } from '../../domain/search/types';

export const SEARCH_BATCH_SIZE = 10;

export interface SearchResult {
  ayah: Ayah;
  wordIndexes: number[];
}

/** Loads and highlights `limit` of the matching ayahs, starting at `offset`. */
export async function listSearchResults(
  quran: { listAyahs(references: AyahReference[]): Promise<Ayah[]> },
  texts: SearchTexts,
  matches: SearchMatches,
  { offset, limit }: { offset: number; limit: number },
): Promise<SearchResult[]> {
  const ayahs = await quran.listAyahs(matches.ayahIds.slice(offset, offset + limit).map(getAyahReference));
  return ayahs.map((ayah) => ({ ayah, wordIndexes: findMatchedWordIndexes(texts, matches, ayah) }));
}
