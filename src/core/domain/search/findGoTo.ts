import { getQueryStatus } from './query';
import { isSurahName } from '../quran/findSurahs';
import { parseDestination, type DestinationResult } from '../quran/parseDestination';

/**
 * Returns the positions, or the range error, to show above the results of `query`. A single letter or a
 * word of the text starts many surah names by chance, so it must be a whole name.
 */
export function findGoTo(query: string, matchCount: number): DestinationResult | null {
  const result = parseDestination(query);
  if (result.error) return result;
  if (result.destinations.length === 0) return null;

  const needsWholeName = matchCount > 0 || getQueryStatus(query) === 'tooShort';
  return needsWholeName && result.destinations[0].kind === 'surah' && !isSurahName(query) ? null : result;
}
