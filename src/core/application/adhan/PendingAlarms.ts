import { IOS_PENDING_LIMIT, TEST_ALARM_ID, type Alarm } from '../../domain/adhan/alarm';
import type { Clock } from '../ports/core';
import type { Scheduler } from '../ports/prayer';

/** iOS rejects a trigger whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 1000;
/** The system can deliver an alarm slightly late, so one that has just become due is not cancelled. */
const DELIVERY_GRACE_MS = 30_000;

/** Brings the system's pending notifications in line with a plan. Calls must not overlap. */
export class PendingAlarms {
  /**
   * What this process has scheduled. It starts empty, so the first plan rewrites every alarm: after a forced
   * stop Android has dropped the alarms, while the library still lists them.
   */
  private readonly scheduledAlarms = new Map<string, Alarm>();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
  ) {}

  /** Schedules before it cancels, so that an interruption never leaves the phone without alarms. */
  async applyPlan(plan: Alarm[]): Promise<void> {
    const pendingIds = new Set(await this.scheduler.getScheduledIds());
    const plannedIds = new Set(plan.map(({ id }) => id));
    const staleIds = [...pendingIds].filter((id) => !plannedIds.has(id) && !this.isAwaitingDelivery(id));

    for (const alarm of plan) {
      if (pendingIds.has(alarm.id) && this.isUnchanged(alarm)) continue;
      if (this.getLeadTimeMs(alarm) < MIN_LEAD_TIME_MS) continue;

      pendingIds.add(alarm.id);
      if (pendingIds.size > IOS_PENDING_LIMIT) await this.cancelAlarms(staleIds.splice(0, 1));
      if ((await this.scheduler.scheduleAlarm(alarm)) === 'denied') return;
      this.scheduledAlarms.set(alarm.id, alarm);
    }
    await this.cancelAlarms(staleIds);
  }

  private async cancelAlarms(ids: string[]): Promise<void> {
    for (const id of ids) {
      await this.scheduler.cancelAlarm(id);
      this.scheduledAlarms.delete(id);
    }
  }

  private isUnchanged(alarm: Alarm): boolean {
    return JSON.stringify(this.scheduledAlarms.get(alarm.id)) === JSON.stringify(alarm);
  }

  private isAwaitingDelivery(id: string): boolean {
    if (id === TEST_ALARM_ID) return true;
    const alarm = this.scheduledAlarms.get(id);
    if (alarm?.kind !== 'prayer') return false;
    const leadTimeMs = this.getLeadTimeMs(alarm);
    return leadTimeMs <= 0 && leadTimeMs > -DELIVERY_GRACE_MS;
  }

  private getLeadTimeMs({ trigger }: Alarm): number {
    return trigger.type === 'instant' ? trigger.time - this.clock.getTime() : Infinity;
  }
}
