import type { MisbahaPorts } from '../../application/ports/misbaha';

export function createMisbahaPorts(): MisbahaPorts {
  return {};
}
