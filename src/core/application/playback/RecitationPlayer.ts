import { readLastPlayed, writeLastPlayed } from './lastPlayed';
import { PlaybackSession, type PlaybackSessionOptions } from './PlaybackSession';
import type { PlaybackSource } from './PlaybackSources';
import type { ReciterIdentity } from '../../domain/media/catalogue';
import {
  completePass,
  createAyahLoop,
  IDLE_STATE,
  isAyahLoop,
  isExpired,
  moveRepeat,
  type PlayerState,
  type Repeat,
  type RepeatRange,
  type Track,
} from '../../domain/playback/playerState';
import { findAyahAt, getAyahStart, getEntryPosition, isAyahEnding } from '../../domain/playback/timeline';
import { getSurah } from '../../domain/quran/quranIndex';
import type { AyahReference } from '../../domain/quran/types';
import { MINUTE_MS, type Instant } from '../../domain/time/civilDate';
import type { KeyValueStore } from '../ports/core';
import type { AudioProgress } from '../ports/playback';
import type { ReadonlyStore } from '../Store';

/** A seek stays this far from the end of the file, so that playback reaches the end and reports it. */
const END_MARGIN_MS = 500;

/**
 * The listener's commands. Repeat, the sleep timer and the next surah run on progress events and never on
 * timers, which Android suspends while the screen is off.
 */
export class RecitationPlayer {
  readonly store: ReadonlyStore<PlayerState>;
  readonly positionMs: ReadonlyStore<number>;
  private readonly session: PlaybackSession;
  private adhanTimes: readonly Instant[] = [];
  private lastProgressTime = 0;

  constructor(private readonly options: PlaybackSessionOptions & { keyValueStore: KeyValueStore }) {
    this.session = new PlaybackSession(options);
    this.store = this.session.store;
    this.positionMs = this.session.positionMs;
  }

  /** Follows the audio output and the network until the returned function is called. */
  connect(): () => void {
    const disconnect = this.session.connect((progress, source) => this.handleProgress(progress, source));
    const unsubscribe = this.store.subscribe(() => this.savePosition());
    return () => {
      unsubscribe();
      disconnect();
      this.session.unload();
    };
  }

  playTrack({ reciter, surah }: Track, ayah = 1, positionMs = 0): Promise<void> {
    const track = { reciter: { id: reciter.id, name: reciter.name }, surah };
    const { repeat, track: previousTrack } = this.store.getState();
    this.session.detachSource();
    this.session.positionMs.setState(positionMs);
    this.session.updateState({
      track,
      ayah,
      status: 'loading',
      durationMs: 0,
      repeat: surah === previousTrack?.surah ? moveRepeat(repeat, ayah) : null,
    });
    return this.startPlayback();
  }

  /** Uses the latest reciter. Rejects with `MediaError` when no reciter can be chosen. */
  async playFromAyah({ surah, ayah }: AyahReference): Promise<void> {
    const { sources, keyValueStore } = this.options;
    const latest = this.store.getState().track ?? (await readLastPlayed(keyValueStore));
    await this.playTrack({ reciter: await sources.chooseReciter(surah, latest?.reciter), surah }, ayah);
  }

  /** Continues the current track, or the one remembered from an earlier launch. */
  async resume(): Promise<void> {
    if (this.store.getState().track) return this.play();
    const lastPlayed = await readLastPlayed(this.options.keyValueStore);
    if (lastPlayed) await this.playTrack(lastPlayed, lastPlayed.ayah, lastPlayed.positionMs);
  }

  async play(): Promise<void> {
    const { track, status, durationMs } = this.store.getState();
    if (!track || status !== 'paused') return;
    const isAtEnd = durationMs > 0 && this.positionMs.getState() >= durationMs;
    if (!isAtEnd) return this.startPlayback();
    await this.playTrack((await this.options.sources.findNextTrack(track)) ?? track);
  }

  pause = (): void => {
    if (this.store.getState().track) this.session.pause();
  };

  close(): void {
    this.savePosition();
    this.session.unload();
    this.options.sources.allowsCellular = false;
    this.session.updateState({ ...IDLE_STATE, rate: this.store.getState().rate });
  }

  async changeReciter(reciter: ReciterIdentity): Promise<void> {
    const { track, ayah } = this.store.getState();
    if (track) await this.playTrack({ reciter, surah: track.surah }, ayah);
  }

  async seekTo(positionMs: number): Promise<void> {
    const { source } = this.session;
    if (!source) return;
    const ayah = findAyahAt(source.recording.ayahRangesMs, positionMs);
    this.session.updateState({ repeat: moveRepeat(this.store.getState().repeat, ayah) });
    await this.session.seekTo(Math.min(positionMs, source.recording.durationMs - END_MARGIN_MS));
  }

  async skipAyah(offset: 1 | -1): Promise<void> {
    const { track, ayah } = this.store.getState();
    if (!track) return;
    if (ayah + offset <= getSurah(track.surah).ayahCount) return this.moveToAyah(Math.max(ayah + offset, 1));
    const nextTrack = await this.options.sources.findNextTrack(track);
    if (nextTrack) await this.playTrack(nextTrack);
  }

  toggleAyahLoop(): void {
    const { repeat, ayah } = this.store.getState();
    this.session.updateState({ repeat: isAyahLoop(repeat) ? null : createAyahLoop(ayah) });
  }

  async repeatRange(range: RepeatRange): Promise<void> {
    this.session.updateState({ repeat: null });
    const moving = this.moveToAyah(range.fromAyah);
    this.session.updateState({ repeat: { ...range, completedCount: 0 } });
    await moving;
    await this.play();
  }

  clearRepeat(): void {
    this.session.updateState({ repeat: null });
  }

  setRate(rate: number): void {
    this.session.updateState({ rate });
    this.options.audio.setRate(rate);
  }

  setSleepTimer(limit: number | 'surah' | null): void {
    if (typeof limit === 'number') {
      const endsAt = this.options.clock.getTime() + limit * MINUTE_MS;
      this.session.updateState({ sleepTimer: { kind: 'time', minutes: limit, endsAt } });
    } else {
      this.session.updateState({ sleepTimer: limit && { kind: limit } });
    }
  }

  /** Playback pauses at each of `times`, because no event tells a background app that an alarm is sounding. */
  setAdhanTimes(times: readonly Instant[]): void {
    this.adhanTimes = times;
  }

  /** Returns true when an adhan has begun since the previous call or the last request to play. */
  private checkAdhanStart(): boolean {
    const [previousTime, now] = [this.lastProgressTime, this.options.clock.getTime()];
    this.lastProgressTime = now;
    return this.adhanTimes.some((time) => time > previousTime && time <= now);
  }

  private startPlayback(): Promise<void> {
    this.lastProgressTime = this.options.clock.getTime();
    this.clearExpiredSleepTimer();
    return this.session.play();
  }

  private clearExpiredSleepTimer(): boolean {
    const hasExpired = isExpired(this.store.getState().sleepTimer, this.options.clock.getTime());
    if (hasExpired) this.session.updateState({ sleepTimer: null });
    return hasExpired;
  }

  private async moveToAyah(ayah: number): Promise<void> {
    const { source } = this.session;
    if (source) return this.seekTo(getEntryPosition(source.recording.ayahRangesMs, ayah));
    this.session.positionMs.setState(0);
    this.session.updateState({ ayah, repeat: moveRepeat(this.store.getState().repeat, ayah) });
  }

  private handleProgress({ phase, positionMs }: AudioProgress, source: PlaybackSource): void {
    const { status, repeat, rate } = this.store.getState();
    if (phase === 'ended') return void this.finishSurah(source);
    // The output stays paused for a moment after a request to play, and may buffer after one to pause.
    if (phase === 'paused' && status !== 'loading') this.session.updateState({ status: 'paused' });
    if (phase === 'buffering' && status === 'playing') this.session.updateState({ status: 'buffering' });
    if (phase !== 'playing') return;

    const hasAdhanStarted = this.checkAdhanStart();
    const hasTimerExpired = this.clearExpiredSleepTimer();
    // What fell due during a pause must not stop a resume from the lock screen.
    if ((hasAdhanStarted || hasTimerExpired) && status !== 'paused') return this.session.pause();
    const timings = source.recording.ayahRangesMs;
    if (repeat && isAyahEnding(timings, repeat.toAyah, positionMs, rate)) {
      return void this.finishPass(repeat, source);
    }
    this.session.positionMs.setState(positionMs);
    this.session.updateState({ status: 'playing', ayah: findAyahAt(timings, positionMs) });
  }

  /** Later passes start at the ayah itself, so the basmalah plays once. */
  private async finishPass(repeat: Repeat, { recording }: PlaybackSource): Promise<void> {
    const nextRepeat = completePass(repeat);
    this.session.updateState({ repeat: nextRepeat });
    if (!nextRepeat) return this.session.pause();
    await this.session.seekTo(getAyahStart(recording.ayahRangesMs, repeat.fromAyah));
  }

  private async finishSurah(source: PlaybackSource): Promise<void> {
    const { track, repeat, sleepTimer } = this.store.getState();
    if (!track) return;
    this.session.positionMs.setState(source.recording.durationMs);
    if (this.clearExpiredSleepTimer()) return this.session.pause();
    if (!repeat && sleepTimer?.kind === 'surah') {
      this.session.updateState({ sleepTimer: null });
      return this.session.pause();
    }

    this.session.updateState({ status: 'loading' });
    const isUninterrupted = (): boolean =>
      this.session.source === source && this.store.getState().status !== 'paused';
    if (repeat) {
      await this.finishPass(repeat, source);
      if (isUninterrupted()) await this.session.play();
      return;
    }
    const nextTrack = await this.options.sources.findNextTrack(track);
    if (!isUninterrupted()) return;
    return nextTrack ? this.playTrack(nextTrack) : this.session.pause();
  }

  /** A failed write only makes the next launch resume from an earlier ayah. */
  private savePosition(): void {
    const { track, ayah } = this.store.getState();
    if (!track || !this.session.source) return;
    const lastPlayed = { ...track, ayah, positionMs: this.positionMs.getState() };
    writeLastPlayed(this.options.keyValueStore, lastPlayed).catch(() => undefined);
  }
}
