import { screen } from '@testing-library/react-native';

import { createDeviceServices } from '@/src/core/infrastructure/createDeviceServices';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, navigateTo, pressControl, setAppState } from '@/test/support/launchApp';
import { LONDON, seedLocation } from '@/test/support/prayerLocations';

const mockEvaluatedModules: string[] = [];
jest.mock('three', () => mockEvaluatedModules.push('three'));
jest.mock('whisper.rn/index', () => mockEvaluatedModules.push('whisper.rn'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const OFFLINE_URLS = [
  ...[
    '/mushaf',
    '/prayer',
    '/adhkar',
    '/more',
    '/reader',
    '/search',
    '/bookmarks',
    '/reflections',
    '/ribbons',
    '/khatma',
  ],
  ...[
    '/my-words',
    '/prayer-settings',
    '/location',
    '/qibla',
    '/hisn/morning',
    '/reminders',
    '/storage',
    '/player',
  ],
  ...['/backup', '/privacy', '/credits', '/widgets'],
];

/** Returns a signed-in device, and a function that counts its requests to any host. */
function createMonitoredDevice() {
  const device = createFakeDevice();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  device.backupAccount.hasTokens = true;
  return {
    device,
    countRequests: () =>
      fetchSpy.mock.calls.length + device.mediaHost.requestedUrls.length + device.backupStore.callCount,
  };
}

afterEach(() => jest.restoreAllMocks());

describe('up to the first frame of Home', () => {
  it('evaluates neither three nor whisper.rn', async () => {
    createDeviceServices();
    await launchApp('/', { seed: seedLocation(LONDON) });
    expect(await screen.findByText('Next prayer')).toBeOnTheScreen();
    expect(mockEvaluatedModules).toEqual([]);
  });

  it('reads neither the search text nor the city list', async () => {
    const device = createFakeDevice();
    const getAll = jest.spyOn(await device.openContentConnection(), 'getAll');
    await launchApp('/', { device, seed: seedLocation(LONDON) });
    expect(await screen.findByText('Next prayer')).toBeOnTheScreen();
    expect(getAll.mock.calls.filter(([sql]) => /search_text|city/.test(sql))).toEqual([]);
  });
});

describe('the network', () => {
  it('is not touched by any screen outside Listen and Recite, or by a return to the foreground', async () => {
    const { device, countRequests } = createMonitoredDevice();
    await launchApp('/', { device, seed: seedLocation(LONDON) });
    for (const url of OFFLINE_URLS) await navigateTo(url);
    await setAppState('background');
    await setAppState('active');
    await advanceTime(60_000);
    expect(countRequests()).toBe(0);
  });

  it('carries only the catalogue request when Listen opens', async () => {
    const { device, countRequests } = createMonitoredDevice();
    await launchApp('/listen', { device });
    await screen.findByText('First reciter');
    expect([countRequests(), device.mediaHost.requestedUrls]).toEqual([1, [device.mediaHost.catalogueUrl]]);
  });

  it('carries the library only after a tap on Back up now', async () => {
    const { device } = createMonitoredDevice();
    await launchApp('/backup', { device });
    expect(device.backupStore.uploadCount).toBe(0);
    await pressControl('Back up now');
    expect(device.backupStore.uploadCount).toBe(1);
  });
});
