import type { SqlDatabase, SqlValue } from '../../application/ports/database';
import { MIN_CITY_QUERY_LENGTH, parseCityQuery, type City } from '../../domain/prayer/city';
import type { PrayerLocation } from '../../domain/prayer/prayerSettings';

const MAX_MATCH_COUNT = 30;
const MAX_SUGGESTION_COUNT = 6;
/** Sorts after every character of a key. */
const KEY_UPPER_BOUND = '\uFFFD';

const SELECT_CITIES = `
  SELECT city.id, lat, lon, city.name AS cityLabel, city.name_arabic AS cityLabelArabic,
    country_code AS countryCode, state_code AS stateCode, timezone,
    country.name AS countryEnglish, country.name_arabic AS countryArabic
  FROM city JOIN country ON country.code = city.country_code`;

type CityRow = PrayerLocation &
  Pick<City, 'id' | 'stateCode'> & { countryEnglish: string; countryArabic: string };

/** Reads the bundled cities, whose ids ascend as their population descends. */
export class CityRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns the cities whose name starts like `query`, largest first. Partly matched aliases come last. */
  async searchCities(query: string): Promise<City[]> {
    const key = parseCityQuery(query);
    if (key.length < MIN_CITY_QUERY_LENGTH) return [];
    return this.selectCities(
      `JOIN (
        SELECT city_id, min(is_alias AND key <> ?) AS is_weak FROM city_key WHERE key >= ? AND key < ?
        GROUP BY city_id ORDER BY is_weak, city_id LIMIT ?
      ) ON city_id = city.id ORDER BY is_weak, city.id`,
      [key, key, key + KEY_UPPER_BOUND, MAX_MATCH_COUNT],
    );
  }

  getLargestCities(timeZone: string): Promise<City[]> {
    return this.selectCities('WHERE timezone = ? ORDER BY city.id LIMIT ?', [timeZone, MAX_SUGGESTION_COUNT]);
  }

  /** Compares equirectangular distances, which wrap at the date line. */
  async getNearestCity(lat: number, lon: number): Promise<City> {
    const [city] = await this.selectCities(
      `WHERE city.id = (
        SELECT id FROM (
          SELECT id, lat - ? AS north, (180 - abs(180 - abs(lon - ?))) * ? AS east FROM city
        ) ORDER BY north * north + east * east LIMIT 1
      )`,
      [lat, lon, Math.cos((lat * Math.PI) / 180)],
    );
    return city;
  }

  private async selectCities(clauses: string, parameters: SqlValue[]): Promise<City[]> {
    const rows = await this.database.getAll<CityRow>(`${SELECT_CITIES} ${clauses}`, parameters);
    return rows.map(({ id, stateCode, countryEnglish, countryArabic, ...location }) => ({
      id,
      location,
      stateCode,
      countryName: { en: countryEnglish, ar: countryArabic },
    }));
  }
}
