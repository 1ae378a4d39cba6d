import { setImmediate as flushTasks } from 'node:timers/promises';

import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { CatalogueClient } from '@/src/core/application/media/CatalogueClient';
import { DownloadManager } from '@/src/core/application/media/DownloadManager';
import { PlaybackSources } from '@/src/core/application/playback/PlaybackSources';
import { RecitationPlayer } from '@/src/core/application/playback/RecitationPlayer';
import { createRecordingRequest } from '@/src/core/domain/media/download';
import { PLAYBACK_RATES } from '@/src/core/domain/playback/playerState';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';
import { createFakeCorePorts } from '@/test/fakes/core';
import { AYAH_MS, createFakeMediaPorts, FIRST_RECITER, SECOND_RECITER } from '@/test/fakes/media';
import { createFakePlaybackPorts } from '@/test/fakes/playback';

function launchPlayer(core = createFakeCorePorts()) {
  const { network, clock, keyValueStore, createId } = core;
  const { mediaHost, downloadFiles: files } = createFakeMediaPorts();
  const { recitationAudio: audio } = createFakePlaybackPorts();
  const records = createNodeRepositories().downloads;
  const catalogue = new CatalogueClient(mediaHost, network, records);
  const getFileUrl = catalogue.getFileUrl.bind(catalogue);
  const manager = new DownloadManager({ records, files, network, createId, getFileUrl });
  const confirmCellularStream = jest.fn(async () => true);
  const sources = new PlaybackSources({ catalogue, manager, records, network, confirmCellularStream });
  const describeTrack = () => ({ title: 'title', artist: 'artist' });
  const player = new RecitationPlayer({
    audio,
    sources,
    manager,
    network,
    clock,
    keyValueStore,
    describeTrack,
  });
  manager.connect();
  player.connect();

  return {
    core,
    network,
    clock,
    audio,
    manager,
    player,
    confirmCellularStream,
    getState: player.store.getState,
    playSurah: (surah: number, ayah = 1) => player.playTrack({ reciter: FIRST_RECITER, surah }, ayah),
    async emitPhase(phase: Parameters<typeof audio.emitProgress>[0]) {
      audio.emitProgress(phase);
      await flushTasks();
    },
    async downloadSurah(surah: number) {
      const recording = (await catalogue.loadRecordings(FIRST_RECITER.id)).find(
        (entry) => entry.surah === surah,
      )!;
      await manager.enqueue([createRecordingRequest(FIRST_RECITER, recording)], { allowsCellular: false });
      await flushTasks();
    },
  };
}

let app: ReturnType<typeof launchPlayer>;

function countPlays(positionMs: number) {
  return app.audio.playedPositions.filter((position) => position === positionMs).length;
}

beforeEach(() => {
  app = launchPlayer();
});

describe('repeat', () => {
  it('plays the basmalah once when 2:1 repeats three times', async () => {
    await app.playSurah(2);
    await app.player.repeatRange({ fromAyah: 1, toAyah: 1, playCount: 3 });
    await app.audio.advance(MINUTE_MS);
    expect({ basmalah: countPlays(AYAH_MS / 2), ayah: countPlays(AYAH_MS * 1.5) }).toEqual({
      basmalah: 1,
      ayah: 3,
    });
  });

  it('stops after 1:3 when 1:1-3 plays once', async () => {
    await app.playSurah(1);
    await app.player.repeatRange({ fromAyah: 1, toAyah: 3, playCount: 1 });
    await app.audio.advance(MINUTE_MS);
    expect(app.getState()).toMatchObject({ status: 'paused', ayah: 3, repeat: null });
    expect(app.audio.positionMs).toBeGreaterThanOrEqual(3 * AYAH_MS - 100);
    expect(app.audio.positionMs).toBeLessThan(3 * AYAH_MS);
  });

  it.each(PLAYBACK_RATES)('plays nothing of the next ayah while one loops at rate %d', async (rate) => {
    await app.playSurah(1, 2);
    app.player.setRate(rate);
    app.player.toggleAyahLoop();
    await app.audio.advance(10 * AYAH_MS);
    expect(app.getState()).toMatchObject({ status: 'playing', ayah: 2 });
    expect(Math.max(...app.audio.playedPositions)).toBeLessThan(2 * AYAH_MS);
  });

  it('loops the last ayah when the file ends before the boundary is seen', async () => {
    await app.playSurah(1, 7);
    app.player.toggleAyahLoop();
    await app.emitPhase('ended');
    expect(app.audio).toMatchObject({ isPlaying: true, positionMs: 6 * AYAH_MS });
  });

  it('keeps looping the last ayah when the file ends during the seek', async () => {
    await app.playSurah(1, 7);
    app.player.toggleAyahLoop();
    app.audio.positionMs = 7 * AYAH_MS - 10;
    app.audio.emitProgress('playing');
    await app.emitPhase('ended');
    expect(app.audio).toMatchObject({ isPlaying: true, positionMs: 6 * AYAH_MS });
  });

  it('moves an ayah loop to the next ayah on a skip', async () => {
    await app.playSurah(1, 2);
    app.player.toggleAyahLoop();
    await app.player.skipAyah(1);
    await app.audio.advance(3 * AYAH_MS);
    expect(app.getState().ayah).toBe(3);
  });

  it('ends a range when the user seeks out of it', async () => {
    await app.playSurah(1);
    await app.player.repeatRange({ fromAyah: 1, toAyah: 2, playCount: 3 });
    await app.player.seekTo(5 * AYAH_MS);
    expect(app.getState()).toMatchObject({ ayah: 6, repeat: null });
  });
});

describe('the end of a surah', () => {
  it('continues with the next surah that the reciter has recorded', async () => {
    await app.playSurah(2);
    await app.emitPhase('ended');
    expect(app.audio).toMatchObject({
      uri: 'https://media.test/first/112.mp3',
      isPlaying: true,
      positionMs: 0,
    });
  });

  it('stops after An-Nas, and plays it from its start on request', async () => {
    await app.playSurah(114, 6);
    await app.emitPhase('ended');
    expect(app.getState().status).toBe('paused');
    await app.player.play();
    expect(app.getState()).toMatchObject({ status: 'playing', ayah: 1, track: { surah: 114 } });
  });

  it('asks for a download when the next surah is not on the phone offline', async () => {
    await app.downloadSurah(112);
    app.network.setConnectionType('offline');
    await app.playSurah(112);
    await app.emitPhase('ended');
    expect(app.getState()).toMatchObject({ status: 'paused', issue: 'offline', track: { surah: 113 } });
  });
});

describe('the sleep timer', () => {
  it('pauses on the first progress event after its time', async () => {
    await app.playSurah(2);
    app.player.setSleepTimer(5);
    app.clock.time += 5 * MINUTE_MS;
    await app.audio.advance(AYAH_MS);
    expect(app.audio.playedPositions).toHaveLength(1);
    expect(app.getState()).toMatchObject({ status: 'paused', sleepTimer: null });
  });

  it('does not stop a resume from the lock screen after it ran out during a pause', async () => {
    await app.playSurah(2);
    app.player.setSleepTimer(5);
    app.player.pause();
    app.clock.time += 60 * MINUTE_MS;
    await app.emitPhase('playing');
    expect(app.getState()).toMatchObject({ status: 'playing', sleepTimer: null });
  });

  it('pauses at the end of the surah', async () => {
    await app.playSurah(112);
    app.player.setSleepTimer('surah');
    await app.emitPhase('ended');
    expect(app.getState()).toMatchObject({ status: 'paused', sleepTimer: null, track: { surah: 112 } });
  });
});

describe('interruptions', () => {
  it('pauses at the time of an adhan, and stays playing once resumed', async () => {
    app.player.setAdhanTimes([app.clock.time + MINUTE_MS]);
    await app.playSurah(2);
    app.clock.time += MINUTE_MS;
    await app.audio.advance(AYAH_MS);
    expect(app.getState().status).toBe('paused');
    await app.player.play();
    await app.audio.advance(AYAH_MS);
    expect(app.getState().status).toBe('playing');
  });

  it('follows the OS as it pauses for a call and resumes after it', async () => {
    await app.playSurah(1);
    await app.emitPhase('paused');
    expect(app.getState().status).toBe('paused');
    await app.emitPhase('playing');
    expect(app.getState().status).toBe('playing');
  });

  it.each(['error', 'buffering'] as const)(
    'resumes at its position after a drop reported as %s',
    async (phase) => {
      await app.playSurah(1);
      await app.audio.advance(3000);
      app.network.setConnectionType('offline');
      await app.emitPhase(phase);
      app.network.setConnectionType('wifi');
      await flushTasks();
      expect(app.audio).toMatchObject({ isPlaying: true, positionMs: 3000 });
    },
  );

  it('stays silent when the connection returns an hour later', async () => {
    await app.playSurah(1);
    app.network.setConnectionType('offline');
    await app.emitPhase('error');
    app.clock.time += 60 * MINUTE_MS;
    app.network.setConnectionType('wifi');
    await flushTasks();
    expect(app.getState()).toMatchObject({ status: 'paused', issue: null });
  });

  it('reports a stream that fails twice at one position', async () => {
    await app.playSurah(1);
    await app.emitPhase('error');
    expect(app.audio.isPlaying).toBe(true);
    await app.emitPhase('error');
    expect(app.getState()).toMatchObject({ status: 'paused', issue: 'unavailable' });
  });

  it('does not start after a pause during loading', async () => {
    const loading = app.playSurah(1);
    app.player.pause();
    await loading;
    expect(app.audio.isPlaying).toBe(false);
  });

  it('plays only the last of two quick requests', async () => {
    await Promise.all([app.playSurah(1), app.playSurah(112)]);
    expect(app.audio.uri).toBe('https://media.test/first/112.mp3');
  });

  it('stops when the playing file is deleted, then streams from the same position', async () => {
    await app.downloadSurah(1);
    await app.playSurah(1);
    await app.audio.advance(3000);
    await app.manager.deleteDownloads(['audio.first.1']);
    expect(app.audio.uri).toBeNull();
    await app.player.play();
    expect(app.audio).toMatchObject({ uri: 'https://media.test/first/1.mp3', positionMs: 3000 });
  });
});

describe('cellular', () => {
  it('asks once for a run of surahs', async () => {
    app.network.setConnectionType('cellular');
    await app.playSurah(112);
    await app.emitPhase('ended');
    expect(app.confirmCellularStream).toHaveBeenCalledTimes(1);
  });

  it('stops a stream that moves from Wi-Fi to cellular when the user declines', async () => {
    await app.playSurah(1);
    app.confirmCellularStream.mockResolvedValue(false);
    app.network.setConnectionType('cellular');
    await flushTasks();
    expect(app.audio.uri).toBeNull();
  });

  it('plays a download without asking', async () => {
    await app.downloadSurah(1);
    app.network.setConnectionType('cellular');
    await app.playSurah(1);
    expect(app.audio.uri).toBe('file:///downloads/audio.first.1.mp3');
    expect(app.confirmCellularStream).not.toHaveBeenCalled();
  });
});

describe('the position', () => {
  it('survives a relaunch', async () => {
    await app.playSurah(2, 10);
    await app.audio.advance(500);
    app.player.pause();
    const relaunched = launchPlayer(app.core);
    await relaunched.player.resume();
    expect(relaunched.audio).toMatchObject({ isPlaying: true, positionMs: 10 * AYAH_MS + 500 });
  });

  it('keeps its ayah when the reciter changes', async () => {
    await app.playSurah(2, 10);
    await app.player.changeReciter(SECOND_RECITER);
    expect(app.audio).toMatchObject({ uri: 'https://media.test/second/2.mp3', positionMs: 10 * AYAH_MS });
  });

  it('plays from an ayah offline with the reciter whose surah is downloaded', async () => {
    await app.downloadSurah(1);
    await app.player.playTrack({ reciter: SECOND_RECITER, surah: 2 });
    app.network.setConnectionType('offline');
    await app.player.playFromAyah({ surah: 1, ayah: 3 });
    expect(app.audio).toMatchObject({ uri: 'file:///downloads/audio.first.1.mp3', positionMs: 2 * AYAH_MS });
  });
});
