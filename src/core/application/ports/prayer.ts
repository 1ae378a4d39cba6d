import type { PermissionStatus } from './core';
import type { Alarm, AlarmPlatform } from '../../domain/adhan/alarm';
import type { Voice } from '../../domain/adhan/voices';
import type { Instant } from '../../domain/time/civilDate';

export type ScheduleResult = 'scheduled' | 'denied';

/** The phone's local notifications. */
export interface Scheduler {
  readonly platform: AlarmPlatform;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending alarm with the same id. Without permission it queues nothing. */
  scheduleAlarm(alarm: Alarm): Promise<ScheduleResult>;
  cancelAlarm(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes from the notification list the delivered one-off alarms that were due before `time`. */
  dismissAlarmsBefore(time: Instant): Promise<void>;
  /**
   * Reports alarms that fire while the app is in the foreground. The system neither shows nor sounds those
   * with an adhan, which the listener plays instead.
   */
  subscribeToDelivery(listener: (alarm: Alarm) => void): () => void;
  /** Reports tapped alarms, including the one that launched the app. */
  subscribeToOpening(listener: (alarm: Alarm) => void): () => void;
}

export interface Position {
  lat: number;
  lon: number;
}

export interface Locator {
  requestPermission(): Promise<PermissionStatus>;
  isServiceEnabled(): Promise<boolean>;
  /** Can stay pending indefinitely where there is no signal. */
  getPosition(): Promise<Position>;
}

export interface AdhanAudio {
  /** Resolves at the end of the recording or once `signal` aborts, and rejects when playback fails. */
  playVoice(voice: Voice, options: { playsWhenSilent: boolean; signal: AbortSignal }): Promise<void>;
}

export interface PrayerPorts {
  scheduler: Scheduler;
  locator: Locator;
  adhanAudio: AdhanAudio;
  /** The voices whose sounds this build bundles. */
  adhanVoices: Voice[];
}
