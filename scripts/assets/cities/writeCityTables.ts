import { getNames } from 'i18n-iso-countries';
import type { Database } from 'node-sqlite3-wasm';

import { createCityKey, MIN_CITY_QUERY_LENGTH } from '@/src/core/domain/prayer/city';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

import { ENGLISH_COUNTRY_NAMES } from './displayNames';
import { readCities, type SourceCity } from './readCities';

const ARABIC_ARTICLE = /^ال/;

/** Returns a key from each word of `name` on, so that "York" finds New York and "رياض" finds الرياض. */
function listNameKeys(name: string): string[] {
  const words = normalizeText(name).split(' ');
  return words
    .map((_, wordIndex) => createCityKey(words.slice(wordIndex).join(' ')))
    .flatMap((key) => [key, key.replace(ARABIC_ARTICLE, '')]);
}

/** Maps each key of a city to whether it comes only from an alias. */
function createKeys({ names, aliases }: SourceCity): Map<string, boolean> {
  const aliasKeys = aliases.map(createCityKey).flatMap((key) => [key, key.replace(ARABIC_ARTICLE, '')]);
  const entries = [
    ...aliasKeys.map((key) => [key, true] as const),
    ...[...new Set(names)].flatMap(listNameKeys).map((key) => [key, false] as const),
  ];
  return new Map(entries.filter(([key]) => key.length >= MIN_CITY_QUERY_LENGTH));
}

function writeCountries(database: Database): void {
  const arabicNames = getNames('ar');
  for (const [code, name] of Object.entries({ ...getNames('en'), ...ENGLISH_COUNTRY_NAMES })) {
    database.run('INSERT INTO country VALUES (?, ?, ?)', [code, name, arabicNames[code]]);
  }
}

export function writeCityTables(database: Database): void {
  database.exec(`
    CREATE TABLE country (code TEXT PRIMARY KEY, name TEXT NOT NULL, name_arabic TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE city (
      id INTEGER PRIMARY KEY,
      name TEXT NOT NULL,
      name_arabic TEXT,
      country_code TEXT NOT NULL REFERENCES country,
      state_code TEXT,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      timezone TEXT NOT NULL
    );
    CREATE TABLE city_key (
      key TEXT NOT NULL,
      city_id INTEGER NOT NULL,
      is_alias INTEGER NOT NULL,
      PRIMARY KEY (key, city_id)
    ) WITHOUT ROWID;
  `);
  writeCountries(database);

  const insertCity = database.prepare('INSERT INTO city VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const insertKey = database.prepare('INSERT INTO city_key VALUES (?, ?, ?)');
  readCities().forEach((city, index) => {
    const id = index + 1;
    insertCity.run([
      id,
      city.name,
      city.nameArabic,
      city.countryCode,
      city.stateCode,
      city.lat,
      city.lon,
      city.timezone,
    ]);
    createKeys(city).forEach((isAlias, key) => insertKey.run([key, id, Number(isAlias)]));
  });
  insertCity.finalize();
  insertKey.finalize();
}
