export function createFakeMediaPorts() {
  return {};
}
