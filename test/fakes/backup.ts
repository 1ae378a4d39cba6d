export function createFakeBackupPorts() {
  return {};
}
