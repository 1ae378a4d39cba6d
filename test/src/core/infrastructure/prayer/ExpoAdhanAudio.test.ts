import { setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { acquireAudioSession, releaseAudioSession } from '@/src/core/infrastructure/playback/audioSession';
import { ExpoAdhanAudio } from '@/src/core/infrastructure/prayer/ExpoAdhanAudio';
import { FAKE_VOICES } from '@/test/fakes/prayer';

const [VOICE] = FAKE_VOICES;

let mockPlayers: ReturnType<typeof createMockPlayer>[];

function createMockPlayer(source: string) {
  const player = {
    source,
    emitStatus(_status: Partial<AudioStatus>) {},
    addListener(_: string, listener: (status: Partial<AudioStatus>) => void) {
      player.emitStatus = listener;
    },
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  return player;
}

function mockCreateAudioPlayer(source: string) {
  mockPlayers.push(createMockPlayer(source));
  return mockPlayers.at(-1);
}

jest.mock('expo-audio', () => ({
  createAudioPlayer: (source: string) => mockCreateAudioPlayer(source),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

const audio = new ExpoAdhanAudio(({ segments }) =>
  segments.map(({ fileName, durationMs }) => ({ source: fileName, durationMs })),
);
let controller: AbortController;

function playVoice(playsWhenSilent = true) {
  return audio.playVoice(VOICE, { playsWhenSilent, signal: controller.signal });
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers = [];
  controller = new AbortController();
});

afterEach(async () => {
  controller.abort();
  await flushPromises();
  jest.useRealTimers();
});

it('plays every segment in order', async () => {
  void playVoice();
  for (const index of VOICE.segments.keys()) {
    await flushPromises();
    mockPlayers[index].emitStatus({ didJustFinish: true });
  }
  expect(mockPlayers.map(({ source }) => source)).toEqual(VOICE.segments.map(({ fileName }) => fileName));
});

it('releases the player and starts no further segment after an abort', async () => {
  const playback = playVoice();
  await flushPromises();
  controller.abort();
  await playback;
  expect(mockPlayers.map(({ release }) => release.mock.calls.length)).toEqual([1]);
});

it('ends when a silent ringer keeps the player from starting', async () => {
  const playback = playVoice(false);
  await jest.runAllTimersAsync();
  await expect(playback).resolves.toBeUndefined();
});

it.each([true, false])('sets playsInSilentMode to %s as the prayer does', async (playsInSilentMode) => {
  void playVoice(playsInSilentMode);
  await flushPromises();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode }));
});

it('does not start before the microphone’s audio mode has been replaced', async () => {
  await acquireAudioSession('microphone');
  const setModeAfter = (delayMs: number) => () =>
    new Promise<void>((resolve) => setTimeout(resolve, delayMs));
  jest
    .mocked(setAudioModeAsync)
    .mockImplementationOnce(setModeAfter(10))
    .mockImplementationOnce(setModeAfter(20));
  void playVoice();
  void releaseAudioSession('microphone');
  await jest.advanceTimersByTimeAsync(10);
  expect(mockPlayers).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(10);
  expect(mockPlayers).toHaveLength(1);
});
