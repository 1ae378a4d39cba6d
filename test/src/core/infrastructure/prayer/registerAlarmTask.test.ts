import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createServices } from '@/src/core/infrastructure/createServices';
import { registerAlarmTask } from '@/src/core/infrastructure/prayer/registerAlarmTask';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { LONDON } from '@/test/support/prayerLocations';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** Stores settings as an earlier launch would, then registers the task in a process that has read nothing. */
async function startHeadlessProcess() {
  const device = createFakeDevice();
  const earlierServices = createServices(device);
  await earlierServices.preferences.update({ language: 'ar' });
  await earlierServices.repositories.prayerSettings.saveSettings(LONDON);

  const services = createServices(device);
  registerAlarmTask(services);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  const runTask = () => executor({ data: undefined, error: null, executionInfo: { eventId: '1', taskName } });
  return { device, services, taskName, runTask };
}

it('registers the task that it defines', async () => {
  const { taskName } = await startHeadlessProcess();
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

it('schedules the alarms in the stored language', async () => {
  const { device, runTask } = await startHeadlessProcess();
  expect(await runTask()).toBe('success');
  expect(device.scheduler.getAlarm('prayer:2027-01-10:dhuhr').title).toBe('الظهر');
});

it('reports a failure when the settings cannot be read', async () => {
  const { services, runTask } = await startHeadlessProcess();
  jest.spyOn(services.repositories.prayerSettings, 'getSettings').mockRejectedValue(new Error('SQLITE_BUSY'));
  expect(await runTask()).toBe('failed');
});
