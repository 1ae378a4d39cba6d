import type { QiblaPorts } from '@/src/core/application/ports/qibla';
import { createQiblaPorts } from '@/src/core/infrastructure/qibla/createQiblaPorts';

export function createDevQiblaPorts(): QiblaPorts {
  return createQiblaPorts();
}
