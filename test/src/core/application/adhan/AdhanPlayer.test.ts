import { setImmediate as flushPromises } from 'node:timers/promises';

import { AdhanPlayer } from '@/src/core/application/adhan/AdhanPlayer';
import { FAKE_VOICES, FakeAdhanAudio } from '@/test/fakes/prayer';

const ALARM = { voice: FAKE_VOICES[0], alarmTitle: 'Fajr', playsWhenSilent: true };
const PREVIEW = { voice: FAKE_VOICES[1], alarmTitle: null, playsWhenSilent: true };

function createFixture() {
  const audio = new FakeAdhanAudio();
  const pauseRecitation = jest.fn();
  return { audio, pauseRecitation, player: new AdhanPlayer(audio, pauseRecitation) };
}

it('pauses recitation audio', () => {
  const { player, pauseRecitation } = createFixture();
  void player.playAdhan(ALARM);
  expect(pauseRecitation).toHaveBeenCalledTimes(1);
});

it('replaces a preview with an alarm’s adhan', async () => {
  const { player, audio } = createFixture();
  void player.playAdhan(PREVIEW);
  await flushPromises();
  void player.playAdhan(ALARM);
  await flushPromises();
  expect([audio.current?.voiceId, player.playback.getState()]).toEqual(['dawn', ALARM]);
});

it('keeps an alarm’s adhan playing when a picker closes', async () => {
  const { player, audio } = createFixture();
  void player.playAdhan(ALARM);
  player.stopPreview();
  await flushPromises();
  expect(audio.current?.voiceId).toBe('dawn');
});

it('plays again after a failure', async () => {
  const { player, audio } = createFixture();
  const failedRun = player.playAdhan(PREVIEW);
  await flushPromises();
  audio.current?.fail();
  await expect(failedRun).rejects.toThrow();

  void player.playAdhan(ALARM);
  await flushPromises();
  expect(audio.current?.voiceId).toBe('dawn');
});
