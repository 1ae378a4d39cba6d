export interface BackupPorts {}
