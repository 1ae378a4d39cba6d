import type { NativeProject } from './NativeProject';

export function assertAdhan(_project: NativeProject): void {}
