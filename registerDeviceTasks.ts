import type { Services } from './src/core/infrastructure/createServices';
import { registerAlarmTask } from './src/core/infrastructure/prayer/registerAlarmTask';
import { registerWidgetTask } from './src/core/infrastructure/widget/registerWidgetTask';

/** The OS starts these tasks with no screen, so an entry point must call this at module scope. */
export function registerDeviceTasks(services: Services): void {
  registerAlarmTask(services);
  registerWidgetTask(services);
}
