import type { Translate } from '@/locales/getTranslate';

import { createAlarmTexts } from './createAlarmTexts';
import { PendingAlarms } from './PendingAlarms';
import { createTestAlarm } from '../../domain/adhan/createAlarms';
import { listAdhanTimes, planAlarms, type PlanInput } from '../../domain/adhan/planAlarms';
import type { Voice } from '../../domain/adhan/voices';
import { findNextPrayer } from '../../domain/prayer/prayerEvents';
import type { Prayer, PrayerSettings } from '../../domain/prayer/prayerSettings';
import type { Language, Preferences } from '../../domain/preferences/preferences';
import { DAY_MS, type Instant } from '../../domain/time/civilDate';
import type { Clock, PermissionStatus } from '../ports/core';
import type { ScheduleResult, Scheduler } from '../ports/prayer';
import { Store, type ReadonlyStore } from '../Store';

/** Leaves time to lock the phone. */
export const TEST_ALARM_DELAY_MS = 5000;
const MAX_ADHAN_DURATION_MS = 600_000;

interface Dependencies {
  scheduler: Scheduler;
  clock: Clock;
  adhanVoices: Voice[];
  preferences: ReadonlyStore<Preferences>;
  repositories: { prayerSettings: { getSettings(): Promise<PrayerSettings | null> } };
}

interface AlarmStatus {
  /** Undefined until the first rescheduling has read it. */
  permissionStatus: PermissionStatus | undefined;
  hasFailed: boolean;
}

/** Keeps the phone's prayer alarms and adhkar reminders in step with the stored settings. */
export class AlarmSync {
  readonly status = new Store<AlarmStatus>({ permissionStatus: undefined, hasFailed: false });
  /** When the planned adhans start. Recitation pauses at these times, also with the screen off. */
  readonly adhanTimes = new Store<Instant[]>([]);
  private readonly pendingAlarms: PendingAlarms;
  private lastRun = Promise.resolve();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly getTranslate: (language: Language) => Translate,
  ) {
    this.pendingAlarms = new PendingAlarms(dependencies.scheduler, dependencies.clock);
  }

  /** Runs after any earlier call has finished. It never rejects: `status` reports a failure. */
  rescheduleAlarms = (): Promise<void> => this.enqueueRun(() => this.applyCurrentPlan());

  /** Does nothing while an adhan may be sounding, because rescheduling cancels its remaining iOS segments. */
  rescheduleInBackground(): Promise<void> {
    return this.enqueueRun(async () => {
      if (!(await this.isAdhanRecent())) await this.applyCurrentPlan();
    });
  }

  requestPermission = async (): Promise<PermissionStatus> => {
    const permissionStatus = await this.dependencies.scheduler.requestPermission();
    this.updateStatus({ permissionStatus });
    void this.rescheduleAlarms();
    return permissionStatus;
  };

  /** Asks for permission if needed, then schedules the adhan of `prayer` for a few seconds from now. */
  async scheduleTestAlarm(settings: PrayerSettings, prayer: Prayer): Promise<ScheduleResult> {
    await this.requestPermission();
    const input = this.createPlanInput(settings);
    const alarm = createTestAlarm(input, settings, prayer, input.now + TEST_ALARM_DELAY_MS);
    return this.dependencies.scheduler.scheduleAlarm(alarm);
  }

  private enqueueRun(run: () => Promise<void>): Promise<void> {
    this.lastRun = this.lastRun.then(run).then(
      () => this.updateStatus({ hasFailed: false }),
      () => this.updateStatus({ hasFailed: true }),
    );
    return this.lastRun;
  }

  private async isAdhanRecent(): Promise<boolean> {
    const settings = await this.dependencies.repositories.prayerSettings.getSettings();
    const now = this.dependencies.clock.getTime();
    return settings !== null && findNextPrayer(settings, now - MAX_ADHAN_DURATION_MS).time <= now;
  }

  private async applyCurrentPlan(): Promise<void> {
    const { scheduler, repositories, clock } = this.dependencies;
    const permissionStatus = await scheduler.getPermissionStatus();
    this.updateStatus({ permissionStatus });
    if (permissionStatus !== 'granted') {
      this.adhanTimes.setState([]);
      return scheduler.cancelAll();
    }

    const settings = await repositories.prayerSettings.getSettings();
    const plan = planAlarms(this.createPlanInput(settings));
    this.adhanTimes.setState(listAdhanTimes(plan));
    await this.pendingAlarms.applyPlan(plan);
    // Android drops an app's new notifications, and their sound, once 50 are listed (fewer on some phones).
    await scheduler.dismissAlarmsBefore(clock.getTime() - DAY_MS);
  }

  private createPlanInput(settings: PrayerSettings | null): PlanInput {
    const { scheduler, clock, adhanVoices, preferences } = this.dependencies;
    const { language, morningReminder, eveningReminder } = preferences.getState();
    return {
      now: clock.getTime(),
      settings,
      reminders: { morning: morningReminder, evening: eveningReminder },
      deviceTimeZone: clock.getTimeZone(),
      platform: scheduler.platform,
      voices: adhanVoices,
      texts: createAlarmTexts(this.getTranslate(language), language, settings),
    };
  }

  private updateStatus(changes: Partial<AlarmStatus>): void {
    this.status.setState({ ...this.status.getState(), ...changes });
  }
}
