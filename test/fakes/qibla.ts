export function createFakeQiblaPorts() {
  return {};
}
