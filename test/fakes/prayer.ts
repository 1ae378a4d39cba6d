import type { PermissionStatus } from '@/src/core/application/ports/core';
import type { AdhanAudio, Locator, Position, Scheduler } from '@/src/core/application/ports/prayer';
import type { Alarm, AlarmPlatform } from '@/src/core/domain/adhan/alarm';
import type { Voice } from '@/src/core/domain/adhan/voices';

type AlarmListener = (alarm: Alarm) => void;

function createVoice(id: string, name: string, isFajr: boolean, segmentCount: number): Voice {
  const segments = Array.from({ length: segmentCount }, (_, index) => ({
    fileName: `adhan_${id}_${index + 1}.wav`,
    durationMs: 24_500,
  }));
  const recording = { fileName: `adhan_${id}.mp3`, durationMs: segmentCount * 24_500 };
  return { id, name: { en: name, ar: name }, isFajr, recording, segments };
}

export const FAKE_VOICES = [
  createVoice('dawn', 'Dawn voice', true, 10),
  createVoice('first', 'First voice', false, 7),
  createVoice('second', 'Second voice', false, 6),
];

class FakeScheduler implements Scheduler {
  platform: AlarmPlatform = 'android';
  permissionStatus: PermissionStatus = 'granted';
  /** What the user answers to the system's prompt. */
  permissionAnswer: PermissionStatus = 'granted';
  /** The number of pending alarms after each change. */
  readonly pendingCounts: number[] = [];
  /** The alarms in the phone's notification list. */
  deliveredAlarms: Alarm[] = [];
  private readonly alarms = new Map<string, Alarm>();
  private deliveryListener?: AlarmListener;
  private openingListener?: AlarmListener;
  private launchAlarm?: Alarm;

  listAlarms() {
    return [...this.alarms.values()];
  }

  getAlarm(id: string) {
    const alarm = this.alarms.get(id);
    if (!alarm) throw new Error(`id must be one of ${[...this.alarms.keys()].join(', ')}, received ${id}`);
    return alarm;
  }

  /** Fires a pending alarm. */
  deliverAlarm(id: string) {
    const alarm = this.getAlarm(id);
    if (alarm.trigger.type === 'instant') this.alarms.delete(id);
    this.deliveredAlarms.push(alarm);
    this.deliveryListener?.(alarm);
  }

  /** Taps an alarm. With the app closed, the next launch receives it. */
  openAlarm(id: string) {
    if (this.openingListener) {
      this.openingListener(this.getAlarm(id));
    } else {
      this.launchAlarm = this.getAlarm(id);
    }
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (['undetermined', 'denied'].includes(this.permissionStatus))
      this.permissionStatus = this.permissionAnswer;
    return this.permissionStatus;
  }

  async getScheduledIds() {
    return [...this.alarms.keys()];
  }

  async scheduleAlarm(alarm: Alarm) {
    if (this.permissionStatus !== 'granted') return 'denied' as const;
    this.alarms.set(alarm.id, alarm);
    this.pendingCounts.push(this.alarms.size);
    return 'scheduled' as const;
  }

  async cancelAlarm(id: string) {
    this.alarms.delete(id);
    this.pendingCounts.push(this.alarms.size);
  }

  async cancelAll() {
    this.alarms.clear();
    this.pendingCounts.push(0);
  }

  async dismissAlarmsBefore(time: number) {
    this.deliveredAlarms = this.deliveredAlarms.filter(
      ({ trigger }) => trigger.type !== 'instant' || trigger.time >= time,
    );
  }

  subscribeToDelivery(listener: AlarmListener) {
    this.deliveryListener = listener;
    return () => (this.deliveryListener = undefined);
  }

  subscribeToOpening(listener: AlarmListener) {
    this.openingListener = listener;
    if (this.launchAlarm) listener(this.launchAlarm);
    this.launchAlarm = undefined;
    return () => (this.openingListener = undefined);
  }
}

class FakeLocator implements Locator {
  permissionAnswer: PermissionStatus = 'granted';
  isEnabled = true;
  /** Null never gives a fix. The default is in Manchester. */
  position: Position | null = { lat: 53.4794, lon: -2.2453 };

  requestPermission = async () => this.permissionAnswer;
  isServiceEnabled = async () => this.isEnabled;
  getPosition = () =>
    new Promise<Position>((resolve) => {
      if (this.position) resolve(this.position);
    });
}

/** Plays until it is aborted or a test ends it. */
export class FakeAdhanAudio implements AdhanAudio {
  current: { voiceId: string; playsWhenSilent: boolean; finish(): void; fail(): void } | null = null;

  async playVoice(voice: Voice, { playsWhenSilent, signal }: Parameters<AdhanAudio['playVoice']>[1]) {
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      const fail = () => reject(new Error('The sound file could not be decoded'));
      this.current = { voiceId: voice.id, playsWhenSilent, finish: resolve, fail };
    }).finally(() => (this.current = null));
  }
}

export function createFakePrayerPorts() {
  return {
    scheduler: new FakeScheduler(),
    locator: new FakeLocator(),
    adhanAudio: new FakeAdhanAudio(),
    adhanVoices: FAKE_VOICES,
  };
}
