export function createFakeRecitationPorts() {
  return {};
}
