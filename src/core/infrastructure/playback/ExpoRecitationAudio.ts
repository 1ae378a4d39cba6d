import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { subscribeToBecomingNoisy } from '@/modules/becoming-noisy';

import { acquireAudioSession, releaseAudioSession } from './audioSession';
import type { AudioProgress, LockScreenText, RecitationAudio } from '../../application/ports/playback';
import { PROGRESS_INTERVAL_MS } from '../../domain/playback/timeline';

const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

function getPhase(status: AudioStatus): AudioProgress['phase'] {
  if (status.error) return 'error';
  if (status.didJustFinish) return 'ended';
  if (status.timeControlStatus === 'paused') return 'paused';
  return status.playing && !status.isBuffering ? 'playing' : 'buffering';
}

/** One expo-audio player for all surahs, so that the lock screen and Android's service outlive each file. */
export class ExpoRecitationAudio implements RecitationAudio {
  private readonly listeners = new Set<(progress: AudioProgress) => void>();
  private player: AudioPlayer | null = null;
  private subscriptions: (() => void)[] = [];
  private pendingLoad: { resolve(): void; reject(error: Error): void } | null = null;
  private text: LockScreenText = { title: '', artist: '' };
  private hasLockScreen = false;
  private phase: AudioProgress['phase'] = 'paused';
  private isPlayRequested = false;

  load(uri: string, text: LockScreenText): Promise<void> {
    this.text = text;
    return new Promise((resolve, reject) => {
      this.player ??= this.createPlayer();
      this.pause();
      this.pendingLoad = { resolve, reject };
      this.player.replace({ uri });
    });
  }

  async play(): Promise<void> {
    this.isPlayRequested = true;
    await acquireAudioSession('recitation');
    if (!this.isPlayRequested || !this.player) return;
    if (this.hasLockScreen) {
      this.player.updateLockScreenMetadata(this.text);
    } else {
      // Without the lock screen, Android stops background playback after a few minutes.
      this.player.setActiveForLockScreen(true, this.text, LOCK_SCREEN_OPTIONS);
      this.hasLockScreen = true;
    }
    this.player.play();
  }

  pause(): void {
    this.isPlayRequested = false;
    this.phase = 'paused';
    this.player?.pause();
  }

  /** The default tolerance on iOS is infinite, which would miss the start of an ayah. */
  async seekTo(positionMs: number): Promise<void> {
    await this.player?.seekTo(positionMs / 1000, 0, 0);
  }

  setRate(rate: number): void {
    this.player?.setPlaybackRate(rate);
  }

  unload(): void {
    const { player } = this;
    if (!player) return;
    this.pause();
    this.pendingLoad = null;
    if (Platform.OS === 'ios') {
      // Each `setActiveForLockScreen` adds remote command handlers that expo-audio never removes, so after a
      // second call one press of a headset button would toggle twice. The player is therefore only emptied.
      player.replace({});
    } else {
      this.releasePlayer(player);
    }
    // The next user of the session sets the mode again.
    releaseAudioSession('recitation').catch(() => undefined);
  }

  subscribe(listener: (progress: AudioProgress) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createPlayer(): AudioPlayer {
    // Without `keepAudioSessionActive`, iOS deactivates the session at the end of each surah.
    const player = createAudioPlayer(null, {
      updateInterval: PROGRESS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(player, status),
    );
    this.subscriptions = [() => subscription.remove(), subscribeToBecomingNoisy(() => this.pause())];
    return player;
  }

  private releasePlayer(player: AudioPlayer): void {
    this.player = null;
    this.hasLockScreen = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    player.clearLockScreenControls();
    player.remove();
    player.release();
  }

  /** Events arrive through a queue, so the player's own properties decide whether one is out of date. */
  private handleStatus(player: AudioPlayer, status: AudioStatus): void {
    if (this.pendingLoad) return this.settleLoad(player, status);

    const phase = getPhase(status);
    if (phase === 'playing' && this.phase !== 'playing') {
      if (!player.playing) return;
      // Android gives up audio focus at every stall and takes it only in `play`. Without focus, a call would not
      // pause playback. On iOS this restores the rate after an interruption.
      player.play();
    }
    this.phase = phase;
    this.listeners.forEach((listener) => listener({ phase, positionMs: status.currentTime * 1000 }));
  }

  private settleLoad(player: AudioPlayer, status: AudioStatus): void {
    if (status.error) {
      this.pendingLoad?.reject(new Error(`audio source failed to load: ${status.error}`));
    } else if (player.isLoaded) {
      this.pendingLoad?.resolve();
    } else {
      return;
    }
    this.pendingLoad = null;
  }
}
