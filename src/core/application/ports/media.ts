export interface MediaPorts {}
