import type { PrayerPorts } from '@/src/core/application/ports/prayer';
import { createPrayerPorts } from '@/src/core/infrastructure/prayer/createPrayerPorts';

export function createDevPrayerPorts(): PrayerPorts {
  return createPrayerPorts();
}
