import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/providers/LanguageProvider';
import type { City } from '@/src/core/domain/prayer/city';
import { getCityLabel, type PrayerLocation } from '@/src/core/domain/prayer/prayerSettings';

interface CityListProps {
  title?: string;
  cities: City[];
  onChoose(location: PrayerLocation): void;
}

export function CityList({ title, cities, onChoose }: CityListProps): ReactNode {
  const { t, language, formatter } = useLocale();

  /** Namesakes within one country are told apart by their state, or else by their coordinates. */
  function describeCity({ id, location, countryName, stateCode }: City): string {
    if (stateCode) return formatter.joinDetails(countryName[language], stateCode);

    const hasNamesake = cities.some(
      (other) =>
        other.id !== id &&
        other.location.cityLabel === location.cityLabel &&
        other.location.countryCode === location.countryCode,
    );
    if (!hasNamesake) return countryName[language];

    const formatDegrees = (degrees: number): { degrees: string } => ({
      degrees: formatter.formatNumber(Math.abs(degrees), 1),
    });
    return formatter.joinDetails(
      countryName[language],
      t(location.lat < 0 ? 'prayer.location.south' : 'prayer.location.north', formatDegrees(location.lat)),
      t(location.lon < 0 ? 'prayer.location.west' : 'prayer.location.east', formatDegrees(location.lon)),
    );
  }

  if (cities.length === 0) return null;
  return (
    <Section title={title}>
      {cities.map((city) => (
        <ActionRow
          key={city.id}
          icon="map-pin"
          label={getCityLabel(city.location, language)}
          description={describeCity(city)}
          onPress={() => onChoose(city.location)}
        />
      ))}
    </Section>
  );
}
