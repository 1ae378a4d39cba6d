import { act, screen } from '@testing-library/react-native';

import { writeLastPlayed } from '@/src/core/application/playback/lastPlayed';
import { WIDGET_KINDS, type WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';
import type { Services } from '@/src/core/infrastructure/createServices';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { AYAH_MS } from '@/test/fakes/media';
import { advanceTime, launchApp, navigateTo, pressControl, setAppState } from '@/test/support/launchApp';
import { MAKKAH, seedLocation } from '@/test/support/prayerLocations';
import { createSampleSnapshot, SAMPLE_TRACK } from '@/test/support/widgetSamples';

const PUBLISH_DELAY_MS = 3000;

function countSnapshots({ homeScreenWidgets }: FakeDevice) {
  return Object.fromEntries(WIDGET_KINDS.map((kind) => [kind, homeScreenWidgets.snapshots[kind].length]));
}

function getContent({ homeScreenWidgets }: FakeDevice, kind: WidgetKind) {
  return homeScreenWidgets.snapshots[kind].at(-1)?.entries[0].content;
}

async function launchAndPublish(seed: (services: Services) => Promise<unknown> = seedLocation(MAKKAH)) {
  const launch = await launchApp('/more', { seed });
  await advanceTime(PUBLISH_DELAY_MS);
  return launch;
}

it('publishes each widget once, after the first screen', async () => {
  const { device } = await launchApp('/more');
  expect(countSnapshots(device)).toEqual({ prayer: 0, reading: 0, listening: 0 });
  await advanceTime(PUBLISH_DELAY_MS);
  expect(countSnapshots(device)).toEqual({ prayer: 1, reading: 1, listening: 1 });
});

it('publishes only the reading widget, once, after a run of page changes', async () => {
  const { device } = await launchAndPublish();
  for (const page of [75, 76, 77]) await navigateTo(`/reader?page=${page}`);
  await advanceTime();
  await advanceTime(PUBLISH_DELAY_MS);
  expect(countSnapshots(device)).toEqual({ prayer: 1, reading: 2, listening: 1 });
  expect(getContent(device, 'reading')?.detail).toBe('Page 77');
});

it('publishes a pending change at once when the app leaves the foreground', async () => {
  const { device, services } = await launchAndPublish();
  await act(() => services.preferences.update({ language: 'ar' }));
  await setAppState('background');
  expect(getContent(device, 'reading')?.headline).toBe('ابدأ القراءة');
});

it('publishes a change of theme', async () => {
  const { device, services } = await launchAndPublish();
  await act(() => services.preferences.update({ theme: 'dark' }));
  await advanceTime(PUBLISH_DELAY_MS);
  const { appearance } = device.homeScreenWidgets.snapshots.reading.at(-1)!;
  expect(appearance.light).toEqual(appearance.dark);
});

it('extends the prayer times when the app returns on a later day', async () => {
  const { device } = await launchAndPublish();
  device.clock.setTime('2027-01-15T12:00:00Z');
  await setAppState('active');
  await advanceTime(PUBLISH_DELAY_MS);
  expect(getContent(device, 'prayer')?.title).toBe('15 January · Makkah');
});

it('retries a failed publish at the next change of app state', async () => {
  const { device } = await launchApp('/more');
  jest.spyOn(device.homeScreenWidgets, 'publishSnapshot').mockRejectedValueOnce(new Error('disk full'));
  await advanceTime(PUBLISH_DELAY_MS);
  await setAppState('background');
  expect(countSnapshots(device)).toEqual({ prayer: 1, reading: 1, listening: 1 });
});

it('offers to resume the recitation of an earlier launch', async () => {
  const { device } = await launchAndPublish(({ keyValueStore }) =>
    writeLastPlayed(keyValueStore, { ...SAMPLE_TRACK, ayah: 5, positionMs: 0 }),
  );
  expect(getContent(device, 'listening')).toMatchObject({ headline: 'Ya-Sin', detail: 'Test reciter' });
});

it('publishes once for a surah, however many of its ayahs play', async () => {
  const { device } = await launchAndPublish();
  await navigateTo('/listen/first');
  await pressControl(/^Al-Fatihah/);
  for (let ayahCount = 0; ayahCount < 3; ayahCount += 1) {
    await act(() => device.recitationAudio.advance(AYAH_MS));
    await advanceTime(PUBLISH_DELAY_MS);
  }
  expect(countSnapshots(device)).toEqual({ prayer: 1, reading: 1, listening: 2 });
  expect(getContent(device, 'listening')).toMatchObject({ headline: 'Al-Fatihah', detail: 'First reciter' });
});

it('publishes the next surah in the background, where Android runs no timer', async () => {
  const { device } = await launchAndPublish();
  await navigateTo('/listen/first');
  await pressControl(/^Al-Fatihah/);
  await setAppState('background');
  await act(async () => device.recitationAudio.emitProgress('ended'));
  expect(getContent(device, 'listening')?.headline).toBe('Al-Baqarah');
});

it.each([
  ['prayer', '/prayer'],
  ['reading', '/reader'],
  ['listening', '/player'],
] as const)('opens the screen of the %s widget from its link', async (kind, expectedPath) => {
  const { getUrl } = await launchApp(createSampleSnapshot(kind).entries[0].content.url);
  expect(getUrl()).toMatch(expectedPath);
  expect(screen.queryByText('Nothing here')).toBeNull();
});

it('follows a widget’s link from its preview', async () => {
  const { getUrl } = await launchApp('/widgets');
  await pressControl(/^Listening, Start listening/);
  expect(getUrl()).toBe('/listen');
});

it('points to the steps when the launcher cannot add a widget', async () => {
  const device = createFakeDevice();
  device.homeScreenWidgets.requestPin = async () => false;
  await launchApp('/widgets', { device });
  await pressControl('Add the Reading widget');
  expect(screen.getByText(/^Your home screen cannot add widgets/)).toBeOnTheScreen();
});
