export interface PlaybackPorts {}
