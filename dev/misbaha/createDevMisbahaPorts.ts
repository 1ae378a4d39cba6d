import type { MisbahaPorts } from '@/src/core/application/ports/misbaha';
import { createMisbahaPorts } from '@/src/core/infrastructure/misbaha/createMisbahaPorts';

export function createDevMisbahaPorts(): MisbahaPorts {
  return createMisbahaPorts();
}
