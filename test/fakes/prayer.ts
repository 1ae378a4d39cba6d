export function createFakePrayerPorts() {
  return {};
}
