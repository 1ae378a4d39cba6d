import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { openMemoryConnection } from '@/scripts/node/nodeSqlite';
import { LONDON } from '@/test/support/prayerLocations';

describe('CityRepository', () => {
  const { cities } = createNodeRepositories();

  async function listMatches(query: string) {
    return (await cities.searchCities(query)).map(
      ({ location }) => `${location.cityLabel} ${location.countryCode}`,
    );
  }

  it.each([
    ['Makkah', 'Makkah SA'],
    ['Mecca', 'Makkah SA'],
    ['مكة', 'Makkah SA'],
    ['\u200Fمَکّه ', 'Makkah SA'],
    ['medina', 'Madinah SA'],
    ['رياض', 'Riyadh SA'],
    ['ابو ظبي', 'Abu Dhabi AE'],
    ['اسكندرية', 'Alexandria EG'],
    ['حفر الباطن', 'Hafar Al-Batin SA'],
    ['SAO PAULO', 'São Paulo BR'],
    ['İstanbul', 'Istanbul TR'],
    ['tromso', 'Tromsø NO'],
    ['new-york', 'New York US'],
    ['London, UK', 'London GB'],
    ['Bombay', 'Mumbai IN'],
    ['lon', 'London GB'],
  ])('finds "%s" first as %s', async (query, expected) => {
    expect((await listMatches(query))[0]).toBe(expected);
  });

  it('lists namesakes largest first', async () => {
    const matches = await listMatches('Birmingham');
    expect(matches.slice(0, 2)).toEqual(['Birmingham GB', 'Birmingham US']);
  });

  it.each(['', 'l', '%%', "'; --", '北京'])('finds nothing for "%s"', async (query) => {
    expect(await listMatches(query)).toEqual([]);
  });

  it('gives the Arabic name, the country and the time zone', async () => {
    expect((await cities.searchCities('Casablanca'))[0]).toMatchObject({
      location: { cityLabelArabic: 'الدار البيضاء', timezone: 'Africa/Casablanca' },
      countryName: { en: 'Morocco', ar: 'المغرب' },
    });
  });

  it('gives the state of a city in the United States', async () => {
    expect((await cities.searchCities('Dearborn'))[0].stateCode).toBe('MI');
  });

  it('finds the nearest city across the date line', async () => {
    expect((await cities.getNearestCity(-16.5, -179.9)).location.cityLabel).toBe('Labasa');
  });
});

describe('PrayerSettingsRepository', () => {
  it('applies concurrent updates one after another', async () => {
    const { prayerSettings } = createNodeRepositories();
    await prayerSettings.saveSettings(LONDON);
    const addDay = () =>
      prayerSettings.updateSettings(
        (stored) => stored && { ...stored, hijriAdjustmentDays: stored.hijriAdjustmentDays + 1 },
      );
    await Promise.all([addDay(), addDay()]);
    expect((await prayerSettings.getSettings())?.hijriAdjustmentDays).toBe(2);
  });

  it('refuses an offset beyond 30 minutes', async () => {
    const { prayerSettings } = createNodeRepositories();
    await expect(
      prayerSettings.saveSettings({ ...LONDON, offsets: { ...LONDON.offsets, fajr: 31 } }),
    ).rejects.toThrow();
  });

  it('reads a record with an unknown time zone as no location', async () => {
    const connection = openMemoryConnection();
    const { prayerSettings } = createNodeRepositories(connection);
    await prayerSettings.saveSettings(LONDON);
    await connection.run('UPDATE prayer_settings SET settings_json = ?', [
      JSON.stringify({ ...LONDON, timezone: 'Mars/Olympus' }),
    ]);
    expect(await prayerSettings.getSettings()).toBeNull();
  });
});
