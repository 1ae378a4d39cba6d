import type { Services } from '../createServices';

export function registerAlarmTask(_services: Services): void {}
