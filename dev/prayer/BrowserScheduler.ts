import type { PermissionStatus } from '@/src/core/application/ports/core';
import type { ScheduleResult, Scheduler } from '@/src/core/application/ports/prayer';
import type { Alarm, AlarmPlatform } from '@/src/core/domain/adhan/alarm';

import { createDevControl } from '../controls/registry';

const POLL_INTERVAL_MS = 500;

/** Keeps alarms in memory and delivers them by the dev clock. It shows no system notification. */
export class BrowserScheduler implements Scheduler {
  private readonly permission = createDevControl('notifications', [
    'granted',
    'undetermined',
    'denied',
    'blocked',
  ]);
  private readonly platformControl = createDevControl('alarmPlatform', ['android', 'ios']);
  private readonly alarms = new Map<string, Alarm>();

  get platform(): AlarmPlatform {
    return this.platformControl.getState();
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permission.getState();
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission.getState() === 'undetermined') this.permission.setState('granted');
    return this.permission.getState();
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.alarms.keys()];
  }

  async scheduleAlarm(alarm: Alarm): Promise<ScheduleResult> {
    if (this.permission.getState() !== 'granted') return 'denied';
    this.alarms.set(alarm.id, alarm);
    return 'scheduled';
  }

  async cancelAlarm(id: string): Promise<void> {
    this.alarms.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.alarms.clear();
  }

  /** The browser keeps no delivered notification. */
  async dismissAlarmsBefore(): Promise<void> {}

  subscribeToDelivery(listener: (alarm: Alarm) => void): () => void {
    const timer = setInterval(() => this.takeDueAlarms().forEach(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** There is no notification to tap in the browser. */
  subscribeToOpening(): () => void {
    return () => undefined;
  }

  /** Alarms that a change of the dev clock has jumped over stay undelivered. */
  private takeDueAlarms(): Alarm[] {
    const now = devBridge.services.clock.getTime();
    const dueAlarms = [...this.alarms.values()].filter(
      ({ trigger }) =>
        trigger.type === 'instant' && trigger.time <= now && trigger.time > now - 20 * POLL_INTERVAL_MS,
    );
    dueAlarms.forEach(({ id }) => this.alarms.delete(id));
    return dueAlarms;
  }
}
