import { useServices } from '@/providers/ServicesProvider';
import type { Preferences } from '@/src/core/domain/preferences/preferences';

import { useWriteMutation } from './useWriteMutation';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  return useWriteMutation([], (changes: Partial<Preferences>) => preferences.update(changes)).mutate;
}
