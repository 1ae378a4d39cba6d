import type { PrayerPorts } from '../../application/ports/prayer';

export function createPrayerPorts(): PrayerPorts {
  return {};
}
