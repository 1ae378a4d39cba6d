import type { MediaPorts } from '@/src/core/application/ports/media';
import { createMediaPorts } from '@/src/core/infrastructure/media/createMediaPorts';

export function createDevMediaPorts(): MediaPorts {
  return createMediaPorts();
}
