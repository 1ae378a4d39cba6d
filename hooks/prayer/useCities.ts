import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { City } from '@/src/core/domain/prayer/city';

const QUERY_ROOT = 'cities';

/** Keeps the previous matches on screen while the next ones load. */
export function useCitySearch(query: string): UseQueryResult<City[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [QUERY_ROOT, 'search', query],
    queryFn: () => repositories.cities.searchCities(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns the largest cities in the phone's time zone. */
export function useCitySuggestions(): UseQueryResult<City[]> {
  const { repositories, clock } = useServices();
  const timeZone = clock.getTimeZone();
  return useQuery({
    queryKey: [QUERY_ROOT, 'largest', timeZone],
    queryFn: () => repositories.cities.getLargestCities(timeZone),
  });
}
