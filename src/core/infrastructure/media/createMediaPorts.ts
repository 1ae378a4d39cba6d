import type { MediaPorts } from '../../application/ports/media';

export function createMediaPorts(): MediaPorts {
  return {};
}
