import type { NativeProject } from './NativeProject';

export function assertBackup(_project: NativeProject): void {}
