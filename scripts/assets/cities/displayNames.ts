import arabicCityNames from './arabicCityNames.json';

/** Names by country code, then by the ASCII name in GeoNames. */
type CityNames = Partial<Record<string, Partial<Record<string, string>>>>;

/**
 * Model-written names of capitals, of the large cities of Arab states and of a few other large cities.
 * GeoNames aliases have no language tag, so they cannot supply a display name.
 */
export const ARABIC_CITY_NAMES: CityNames = arabicCityNames;

export const ENGLISH_CITY_NAMES: CityNames = {
  SA: { Mecca: 'Makkah', Medina: 'Madinah' },
  US: { 'New York City': 'New York' },
};

/** Common names, where the ISO 3166 name is a long official form. */
export const ENGLISH_COUNTRY_NAMES: Record<string, string> = {
  BN: 'Brunei',
  CN: 'China',
  FM: 'Micronesia',
  GM: 'The Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};
