import type { Services } from '../createServices';

export function registerWidgetTask(_services: Services): void {}
