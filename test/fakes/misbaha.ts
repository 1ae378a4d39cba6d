export function createFakeMisbahaPorts() {
  return {};
}
