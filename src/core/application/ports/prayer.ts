export interface PrayerPorts {}
