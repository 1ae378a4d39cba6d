export function createFakeWidgetPorts() {
  return {};
}
