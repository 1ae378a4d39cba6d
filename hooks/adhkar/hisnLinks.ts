import { router } from 'expo-router';
import { z } from 'zod';

import { sectionKeySchema, type Dhikr, type SectionKey } from '@/src/core/domain/adhkar/hisn';

export const hisnParametersSchema = z.object({ chapter: sectionKeySchema, dhikr: z.string().optional() });

export function openSection(section: SectionKey): void {
  router.navigate({ pathname: '/hisn/[chapter]', params: { chapter: section } });
}

export function openDhikr({ section, id }: Dhikr): void {
  router.navigate({ pathname: '/hisn/[chapter]', params: { chapter: section, dhikr: id } });
}

export function openReminders(): void {
  router.navigate('/reminders');
}
