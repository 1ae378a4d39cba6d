import type { RecitationPorts } from '@/src/core/application/ports/recitation';
import { createRecitationPorts } from '@/src/core/infrastructure/recitation/createRecitationPorts';

export function createDevRecitationPorts(): RecitationPorts {
  return createRecitationPorts();
}
