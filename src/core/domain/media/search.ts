import type { Recording } from './catalogue';
import type { ListedReciter } from './listReciters';
import { findSurahs } from '../quran/findSurahs';
import { normalizeText, parseInteger } from '../text/normalizeText';

/** Ignores spaces, which names such as "Abdul Basit" and "عبد الباسط" are written with and without. */
function createNameKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

export function filterReciters(reciters: ListedReciter[], query: string): ListedReciter[] {
  const queryKey = createNameKey(query);
  if (queryKey === '') return reciters;
  return reciters.filter(({ name }) =>
    [name.ar, name.en].some((text) => createNameKey(text).includes(queryKey)),
  );
}

/** `query` is a surah's name or number. */
export function filterRecordings(recordings: Recording[], query: string): Recording[] {
  if (normalizeText(query) === '') return recordings;
  const number = parseInteger(query);
  const surahs = number === null ? findSurahs(query) : [number];
  return recordings.filter(({ surah }) => surahs.includes(surah));
}
