export interface RecitationPorts {}
