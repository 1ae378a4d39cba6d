import type { PlaybackSource, PlaybackSources } from './PlaybackSources';
import { IDLE_STATE, type PlayerState, type Track } from '../../domain/playback/playerState';
import { findAyahAt, getEntryPosition } from '../../domain/playback/timeline';
import { MINUTE_MS } from '../../domain/time/civilDate';
import type { DownloadManager } from '../media/DownloadManager';
import { getMediaIssue } from '../media/MediaError';
import type { Clock, ConnectionType, NetworkMonitor } from '../ports/core';
import type { AudioProgress, LockScreenText, RecitationAudio } from '../ports/playback';
import { Store } from '../Store';

/** After this long without a connection, sound that starts by itself would be a surprise. */
const RECONNECT_WINDOW_MS = 10 * MINUTE_MS;
/** A second error this close to the first is not retried. */
const SAME_ERROR_DISTANCE_MS = 1000;

export interface PlaybackSessionOptions {
  audio: RecitationAudio;
  sources: PlaybackSources;
  manager: DownloadManager;
  network: NetworkMonitor;
  clock: Clock;
  describeTrack(track: Track): LockScreenText;
}

/** Keeps the audio output on the state's track and position, through dropped streams and deleted files. */
export class PlaybackSession {
  readonly store = new Store<PlayerState>(IDLE_STATE);
  /** Separate from `store`, because it changes twenty times a second. */
  readonly positionMs = new Store(0);
  /** Null while nothing playable is loaded. */
  source: PlaybackSource | null = null;

  private requestId = 0;
  private pendingSeekCount = 0;
  private hasEndedDuringSeek = false;
  private errorPositionMs = -Infinity;
  private lastSoundTime = 0;
  private connectionType: ConnectionType | undefined;

  constructor(private readonly options: PlaybackSessionOptions) {}

  /** Passes on the progress of the loaded source, except what was reported before a seek had finished. */
  connect(onProgress: (progress: AudioProgress, source: PlaybackSource) => void): () => void {
    const { audio, manager, network, clock } = this.options;
    const subscriptions = [
      audio.subscribe((progress) => {
        if (!this.source) return;
        if (progress.phase === 'playing') this.lastSoundTime = clock.getTime();
        if (progress.phase === 'error') {
          void this.recoverFromError();
        } else if (this.pendingSeekCount === 0) {
          onProgress(progress, this.source);
        } else if (progress.phase === 'ended') {
          this.hasEndedDuringSeek = true;
        }
      }),
      network.subscribe((connectionType) => this.handleConnectionType(connectionType)),
      manager.downloads.subscribe(() => {
        const downloadId = this.source?.downloadId;
        if (downloadId && !manager.getDownload(downloadId)) this.unload();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  updateState(changes: Partial<PlayerState>): void {
    const state = this.store.getState();
    const names = Object.keys(changes) as (keyof PlayerState)[];
    if (names.some((name) => changes[name] !== state[name])) this.store.setState({ ...state, ...changes });
  }

  /** Plays from the state's position, and loads the track first when necessary. */
  async play(): Promise<void> {
    const { track } = this.store.getState();
    if (!track) return;
    const requestId = ++this.requestId;
    this.lastSoundTime = this.options.clock.getTime();
    this.updateState({ status: 'loading', issue: null });
    try {
      if (!this.source) await this.loadTrack(track, requestId);
      const isStillRequested = requestId === this.requestId && this.store.getState().status !== 'paused';
      if (isStillRequested) await this.options.audio.play();
    } catch (error) {
      if (requestId === this.requestId) this.unload(getMediaIssue(error));
    }
  }

  pause(): void {
    if (!this.source) return this.unload();
    this.options.audio.pause();
    this.updateState({ status: 'paused' });
  }

  async seekTo(positionMs: number): Promise<void> {
    const { source } = this;
    if (!source) return;
    this.positionMs.setState(positionMs);
    this.updateState({ ayah: findAyahAt(source.recording.ayahRangesMs, positionMs) });
    this.pendingSeekCount += 1;
    // A failed seek leaves the position as it was, and the next progress report says so.
    await this.options.audio.seekTo(positionMs).catch(() => undefined);
    if (source !== this.source) return;
    this.pendingSeekCount -= 1;
    if (!this.hasEndedDuringSeek) return;
    // iOS pauses at the end of the file, which a loop of the last ayah can reach before its seek lands.
    this.hasEndedDuringSeek = false;
    if (this.store.getState().status !== 'paused') await this.play();
  }

  /** Drops the source but keeps the output, whose Android service cannot restart in the background. */
  detachSource(): void {
    this.requestId += 1;
    this.source = null;
    this.pendingSeekCount = 0;
    this.hasEndedDuringSeek = false;
    this.options.audio.pause();
  }

  unload(issue: PlayerState['issue'] = null): void {
    this.detachSource();
    this.errorPositionMs = -Infinity;
    this.options.audio.unload();
    this.updateState({ status: 'paused', issue });
  }

  private async loadTrack(track: Track, requestId: number): Promise<void> {
    const { audio, sources, describeTrack } = this.options;
    const source = await sources.resolveSource(track);
    if (requestId !== this.requestId) return;
    if (!source) return this.unload();
    await audio.load(source.uri, describeTrack(track));
    if (requestId !== this.requestId) return;

    this.source = source;
    const { ayahRangesMs, durationMs } = source.recording;
    const { ayah, rate } = this.store.getState();
    const positionMs = this.positionMs.getState();
    // The position may come from another recording, so it counts only inside the same ayah.
    const isPositionValid = positionMs < durationMs && findAyahAt(ayahRangesMs, positionMs) === ayah;
    this.updateState({ durationMs });
    audio.setRate(rate);
    await this.seekTo(isPositionValid ? positionMs : getEntryPosition(ayahRangesMs, ayah));
  }

  private async recoverFromError(): Promise<void> {
    const isStream = this.source?.downloadId === null;
    if (this.store.getState().status === 'paused') return this.unload();
    this.detachSource();
    const { requestId } = this;
    const connectionType = await this.options.network.getConnectionType();
    if (requestId !== this.requestId) return;
    if (isStream && connectionType === 'offline') {
      return this.updateState({ status: 'loading', issue: 'reconnecting' });
    }

    const positionMs = this.positionMs.getState();
    if (Math.abs(positionMs - this.errorPositionMs) < SAME_ERROR_DISTANCE_MS)
      return this.unload('unavailable');
    this.errorPositionMs = positionMs;
    await this.play();
  }

  private handleConnectionType(connectionType: ConnectionType): void {
    if (connectionType === this.connectionType) return;
    this.connectionType = connectionType;
    const { status, issue } = this.store.getState();
    const isStream = this.source?.downloadId === null;
    if (connectionType === 'offline' || (!isStream && issue !== 'reconnecting')) return;

    const needsConsent = connectionType === 'cellular' && !this.options.sources.allowsCellular;
    // iOS reports a dropped stream as a stall that never ends, not as an error.
    const isStalled = status === 'buffering' || issue === 'reconnecting';
    if (!needsConsent && !isStalled) return;
    const hasWaitedTooLong = this.options.clock.getTime() - this.lastSoundTime > RECONNECT_WINDOW_MS;
    if (status === 'paused' || hasWaitedTooLong) return this.unload();
    this.detachSource();
    void this.play();
  }
}
