import type { RecitationPorts } from '../../application/ports/recitation';

export function createRecitationPorts(): RecitationPorts {
  return {};
}
