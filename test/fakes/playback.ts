export function createFakePlaybackPorts() {
  return {};
}
