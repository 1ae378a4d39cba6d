import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getTranslate } from '@/locales/getTranslate';

import { AlarmSync } from '../../application/adhan/AlarmSync';
import type { Services } from '../createServices';

const TASK_NAME = 'reschedule-alarms';
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Extends the alarms while the app stays closed. The OS chooses when, and whether, the task runs. */
export function registerAlarmTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    await services.preferences.load();
    const alarmSync = new AlarmSync(services, getTranslate);
    await alarmSync.rescheduleInBackground();
    return alarmSync.status.getState().hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  // Without the task, the renewal notice still asks the user to open the app.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(console.warn);
}
