import { setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { subscribeToBecomingNoisy } from '@/modules/becoming-noisy';
import { acquireAudioSession, releaseAudioSession } from '@/src/core/infrastructure/playback/audioSession';
import { ExpoRecitationAudio } from '@/src/core/infrastructure/playback/ExpoRecitationAudio';

const TEXT = { title: 'Al-Fatihah', artist: 'Reciter' };
const PLAYING = { timeControlStatus: 'playing', playing: true, currentTime: 1.5 };

let emitStatus: (status: Partial<AudioStatus>) => void;
const mockPlayer = {
  isLoaded: false,
  playing: false,
  addListener(_: string, listener: typeof emitStatus) {
    emitStatus = listener;
    return { remove: jest.fn() };
  },
  replace: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  clearLockScreenControls: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/modules/becoming-noisy', () => ({ subscribeToBecomingNoisy: jest.fn(() => jest.fn()) }));

let audio: ExpoRecitationAudio;
const listener = jest.fn();

function getAudioMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  audio = new ExpoRecitationAudio();
  audio.subscribe(listener);
  const loading = audio.load('file:///1.mp3', TEXT);
  Object.assign(mockPlayer, { isLoaded: true, playing: false });
  emitStatus({ isLoaded: true });
  await loading;
});

afterEach(() => audio.unload());

it('takes the lock screen and an exclusive background mode to play', async () => {
  await audio.play();
  expect(getAudioMode()).toMatchObject({ interruptionMode: 'doNotMix', shouldPlayInBackground: true });
  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, TEXT, expect.anything());
});

it('registers for the iOS lock screen once, also after an unload', async () => {
  Platform.OS = 'ios';
  await audio.play();
  audio.unload();
  const loading = audio.load('file:///2.mp3', TEXT);
  emitStatus({ isLoaded: true });
  await loading;
  await audio.play();
  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

it('removes the Android notification on an unload', async () => {
  await audio.play();
  audio.unload();
  expect(mockPlayer.clearLockScreenControls).toHaveBeenCalledTimes(1);
});

it('seeks in seconds with no tolerance', async () => {
  await audio.seekTo(2992);
  expect(mockPlayer.seekTo).toHaveBeenCalledWith(2.992, 0, 0);
});

it('rejects a source that fails to load', async () => {
  const loading = audio.load('file:///2.mp3', TEXT);
  emitStatus({ error: 'Source error' });
  await expect(loading).rejects.toThrow('Source error');
});

it('drops a playing status that was queued before a pause', () => {
  audio.pause();
  emitStatus(PLAYING);
  expect(listener).not.toHaveBeenCalled();
});

it('takes audio focus again once after a stall', () => {
  mockPlayer.playing = true;
  emitStatus({ ...PLAYING, isBuffering: true });
  emitStatus(PLAYING);
  emitStatus(PLAYING);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('pauses when headphones disconnect', () => {
  mockPlayer.pause.mockClear();
  jest.mocked(subscribeToBecomingNoisy).mock.lastCall?.[0]();
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

it.each(['beads', 'microphone'] as const)('has its own mode again after the use %s', async (use) => {
  await audio.play();
  const expectedMode = getAudioMode();
  await acquireAudioSession(use);
  await releaseAudioSession(use);
  expect(getAudioMode()).toEqual(expectedMode);
});

it('keeps playing in the background while beads sound', async () => {
  await audio.play();
  await acquireAudioSession('beads');
  expect(getAudioMode()?.shouldPlayInBackground).toBe(true);
  await releaseAudioSession('beads');
});
