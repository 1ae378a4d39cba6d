import { ExpoBeadSoundPool } from '@/src/core/infrastructure/misbaha/ExpoBeadSoundPool';

const mockCalls: string[] = [];

jest.mock('@/assets/generated/sounds/beads', () => ({
  BEAD_SOUNDS: { amber: ['first', 'second'] },
  TARGET_SOUND: 'target',
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async (mode: { interruptionMode: string }) => mockCalls.push(mode.interruptionMode),
  createAudioPlayer: (source: string) => ({
    seekTo: async () => mockCalls.push(`rewind ${source}`),
    play: () => mockCalls.push(`play ${source}`),
    remove: () => undefined,
    release: () => mockCalls.push(`release ${source}`),
  }),
}));

const waitForPlayback = () => new Promise(setImmediate);
const listCalls = (pattern: RegExp) => mockCalls.filter((call) => pattern.test(call));

beforeEach(() => {
  mockCalls.length = 0;
});

it('mixes with other audio and rewinds before it plays', async () => {
  new ExpoBeadSoundPool('amber').playTargetReached();
  await waitForPlayback();
  expect(mockCalls).toEqual(['mixWithOthers', 'rewind target', 'play target']);
});

it('gives consecutive beads different players', async () => {
  const pool = new ExpoBeadSoundPool('amber');
  pool.playBead();
  pool.playBead();
  await waitForPlayback();
  expect(listCalls(/^play/).sort()).toEqual(['play first', 'play second']);
});

it('frees every player and drops a pending sound on release', async () => {
  const pool = new ExpoBeadSoundPool('amber');
  pool.playBead();
  pool.release();
  await waitForPlayback();
  expect(listCalls(/^(play|release)/)).toEqual(['release first', 'release second', 'release target']);
});
