import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as playerStateModule from '@/hooks/listen/usePlayerState';
import * as highlightModule from '@/hooks/listen/usePlayingAyahId';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { AYAH_MS, createFakeFile, installFakeModel } from '@/test/fakes/media';
import {
  advanceTime,
  launchApp,
  navigateTo,
  pressControl,
  reportLayout,
  typeText,
} from '@/test/support/launchApp';

let device: FakeDevice;

async function advanceAudio(durationMs: number) {
  await act(() => device.recitationAudio.advance(durationMs));
  await advanceTime();
}

async function setConnectionType(connectionType: 'offline' | 'cellular' | 'wifi') {
  act(() => device.network.setConnectionType(connectionType));
  await advanceTime();
}

async function launchPlayer(surahLabel: RegExp) {
  await launchApp('/listen/first', { device });
  await pressControl(surahLabel);
  await pressControl(/^Open the player/);
}

beforeEach(() => {
  device = createFakeDevice();
});

afterEach(() => jest.restoreAllMocks());

describe('the catalogue', () => {
  it('is not requested at launch', async () => {
    await launchApp('/', { device });
    expect(device.mediaHost.requestedUrls).toEqual([]);
  });

  it('loads on a retry after a server error', async () => {
    device.mediaHost.isDown = true;
    await launchApp('/listen', { device });
    expect(await screen.findByText('The recitations could not be loaded')).toBeOnTheScreen();
    device.mediaHost.isDown = false;
    await pressControl('Try again');
    expect(screen.getByText('First reciter')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    device.network.setConnectionType('offline');
    await launchApp('/listen', { device });
    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    await setConnectionType('wifi');
    expect(await screen.findByText('First reciter')).toBeOnTheScreen();
  });

  it('says so when the build has no address', async () => {
    device.mediaHost.catalogueUrl = null;
    await launchApp('/listen', { device });
    expect(await screen.findByText('Listening is not set up')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  it('plays a download after an offline relaunch, and asks to download the others', async () => {
    await launchApp('/listen/first', { device });
    await pressControl('Download Al-Fatihah');
    await setConnectionType('offline');
    await launchApp('/listen/first', { device });
    await pressControl(/^Al-Fatihah, .*Downloaded/);
    expect(device.recitationAudio.uri).toBe('file:///downloads/audio.first.1.mp3');
    expect(screen.getByLabelText('Al-Baqarah, Download to listen offline')).toBeOnTheScreen();
  });

  it('lists and plays the downloads of a reciter that has left the catalogue', async () => {
    await launchApp('/listen/first', { device });
    await pressControl('Download Al-Fatihah');
    device.mediaHost.catalogue.reciters = [];
    await launchApp('/listen', { device });
    await pressControl(/^First reciter, No longer offered/);
    await pressControl(/^Al-Fatihah, .*Downloaded/);
    expect(device.recitationAudio.uri).toBe('file:///downloads/audio.first.1.mp3');
    expect(screen.queryByLabelText(/Al-Baqarah/)).toBeNull();
  });

  it('shows the size and waits for consent over cellular', async () => {
    device.network.setConnectionType('cellular');
    await launchApp('/listen/first', { device });
    await pressControl('Download all (10 MB)');
    expect(device.downloadFiles.files.size).toBe(0);
    await pressControl('Download 10 MB');
    expect(screen.getByText('5 of 5 downloaded')).toBeOnTheScreen();
  });

  it('says how much space to free', async () => {
    device.downloadFiles.freeBytes = 51_000_000;
    await launchApp('/listen/first', { device });
    await pressControl('Download all (10 MB)');
    expect(screen.getByText(/^Not enough space. Free 9 MB/)).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    device.downloadFiles.behavior = 'refuse';
    await launchApp('/listen/first', { device });
    await pressControl('Download Al-Fatihah');
    device.downloadFiles.behavior = 'complete';
    await pressControl('Retry the download of Al-Fatihah');
    expect(screen.getByText('1 of 5 downloaded')).toBeOnTheScreen();
  });

  it('deletes a reciter from Storage after a confirmation, and keeps the model', async () => {
    await launchApp('/listen/first', { device, seed: installFakeModel });
    await pressControl('Download all (10 MB)');
    await navigateTo('/storage');
    expect(await screen.findByText('88 MB')).toBeOnTheScreen();
    await pressControl('Delete the downloads of First reciter');
    await pressControl('Delete');
    expect(screen.getByText('78 MB')).toBeOnTheScreen();
    expect(device.downloadFiles.files.size).toBe(1);
  });

  it('offers a newer model, with its progress', async () => {
    device.mediaHost.catalogue.model = createFakeFile('model-2.bin', 80_000_000);
    await launchApp('/recite', { device, seed: installFakeModel });
    device.downloadFiles.behavior = 'stall';
    await pressControl('Update model (80 MB)');
    expect(screen.getByText('Downloading · 50% of 80 MB')).toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('resumes from its link after a relaunch', async () => {
    await launchPlayer(/^Al-Fatihah/);
    await advanceAudio(2.5 * AYAH_MS);
    await launchApp('/player?resume=1', { device });
    expect(await screen.findByText('Al-Fatihah · Ayah 3 of 7')).toBeOnTheScreen();
    expect(device.recitationAudio.isPlaying).toBe(true);
  });

  it('names the valid ayahs for a bad range, then accepts Arabic digits', async () => {
    await launchPlayer(/^Al-Fatihah/);
    await pressControl('Repeat range');
    await typeText('From ayah', '٢');
    await typeText('To ayah', '8');
    await pressControl('Play range');
    expect(screen.getByText('Enter an ayah from 2 to 7.')).toBeOnTheScreen();
    await typeText('To ayah', ' ٣ ');
    await pressControl('Play range');
    expect(screen.getByLabelText('Repeat range, 2–3 · 1 of 3')).toBeOnTheScreen();
  });

  it('seeks when a drag ends', async () => {
    await launchPlayer(/^Al-Fatihah/);
    fireEvent(screen.getByLabelText('Position in the surah'), 'slidingComplete', 4 * AYAH_MS);
    expect(await screen.findByText('Al-Fatihah · Ayah 5 of 7')).toBeOnTheScreen();
  });

  it('re-renders only the seek bar during an ayah', async () => {
    await launchPlayer(/^Al-Fatihah/);
    // Every part of the player reads a field on each render, and only the seek bar reads the duration.
    const readField = jest.spyOn(playerStateModule, 'usePlayerState');
    await advanceAudio(AYAH_MS / 2);
    expect(new Set(readField.mock.calls.flat())).toEqual(new Set(['durationMs']));
  });
});

describe('Play from here', () => {
  async function playFromPage(page: number) {
    await launchApp(`/reader?page=${page}`, { device });
    await reportLayout('reader-viewport');
    const point = { x: 200, y: 400 };
    act(() => fireGestureHandler(getByGestureTestId(`page-${page}-long-press`), [point, point]));
    await pressControl('Play from here');
  }

  it('re-renders the reader only when the ayah changes', async () => {
    await playFromPage(3);
    const renderReader = jest.spyOn(highlightModule, 'usePlayingAyahId');
    await advanceAudio(AYAH_MS / 2);
    expect(renderReader).not.toHaveBeenCalled();
    await advanceAudio(AYAH_MS);
    expect(renderReader).toHaveBeenCalledTimes(1);
  });

  it('turns the page with the recitation', async () => {
    await playFromPage(3);
    await advanceAudio(8 * AYAH_MS);
    expect(screen.getByTestId('mushaf-page-4')).toBeOnTheScreen();
  });
});
