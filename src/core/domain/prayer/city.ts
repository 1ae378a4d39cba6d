import type { PrayerLocation } from './prayerSettings';
import type { Language } from '../preferences/preferences';
import { normalizeText } from '../text/normalizeText';

export const MIN_CITY_QUERY_LENGTH = 2;
export const MAX_CITY_QUERY_LENGTH = 100;

export interface City {
  id: number;
  location: PrayerLocation;
  countryName: Record<Language, string>;
  /** Set for cities of the United States. */
  stateCode: string | null;
}

/** Returns the form in which names and queries are compared. Spacing varies, as in أبو ظبي and أبوظبي. */
export function createCityKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

/** Returns the key of the city in `query`, without a country that follows a comma. */
export function parseCityQuery(query: string): string {
  return createCityKey(query.split(/[,،]/)[0]);
}
