import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import type { HeadingReading } from '@/src/core/domain/qibla/heading';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime, launchApp, navigateTo, pressControl, setAppState } from '@/test/support/launchApp';
import { LONDON, MAKKAH, NEW_YORK, seedLocation } from '@/test/support/prayerLocations';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function openQibla(settings: PrayerSettings = LONDON, device = createFakeDevice()) {
  await launchApp('/qibla', { device, seed: seedLocation(settings) });
  return device;
}

async function turnPhone(
  device: FakeDevice,
  trueHeading: number | null,
  overrides?: Partial<HeadingReading>,
) {
  act(() => device.compass.emitHeading(trueHeading, overrides));
  await advanceTime(2500);
}

afterEach(() => jest.clearAllMocks());

describe('compass', () => {
  it('asks for a location when none is set', async () => {
    await launchApp('/qibla');
    expect(screen.getByRole('heading', { name: 'Set your location' })).toBeOnTheScreen();
  });

  it('shows the bearing and the distance', async () => {
    await openQibla();
    expect(screen.getByLabelText('119° · From true north')).toBeOnTheScreen();
    expect(screen.getByLabelText('4,794 km · To the Kaaba')).toBeOnTheScreen();
  });

  it.each([
    [95, 'Turn right 24°'],
    [200, 'Turn left 81°'],
  ])('guides from heading %d with "%s"', async (heading, guidance) => {
    await turnPhone(await openQibla(), heading);
    expect(screen.getByText(guidance)).toBeOnTheScreen();
  });

  it('aligns at magnetic 71.0 in New York when the OS gives no true heading', async () => {
    await turnPhone(await openQibla(NEW_YORK), null, { magneticHeading: 71 });
    expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
  });

  it('gives one haptic on alignment', async () => {
    const device = await openQibla();
    await turnPhone(device, 95);
    await turnPhone(device, 118);
    await turnPhone(device, 123);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('speaks an unchanged instruction once', async () => {
    await turnPhone(await openQibla(), 95);
    await advanceTime(6000);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Turn right 25°']]);
  });

  it('prompts to hold an upright phone flat', async () => {
    const device = await openQibla();
    act(() => device.compass.emitTilt(85));
    await turnPhone(device, 119);
    expect(screen.getByText('Hold the phone flat')).toBeOnTheScreen();
  });

  it('renders nothing but the guidance while the phone turns', async () => {
    const device = await openQibla();
    await turnPhone(device, 200);
    // React gives an element a new props object whenever its owner renders.
    const getProps = () =>
      [/^Compass with a needle/, /To the Kaaba$/, 'Back'].map((label) => screen.getByLabelText(label).props);
    const initialProps = getProps();

    await turnPhone(device, 260);

    expect(screen.getByText('Turn left 141°')).toBeOnTheScreen();
    getProps().forEach((props, index) => expect(props).toBe(initialProps[index]));
  });

  it('stops the sensors when the screen loses focus', async () => {
    const { compass } = await openQibla();
    expect(compass.isRunning).toBe(true);
    await navigateTo('/bookmarks');
    expect(compass.isRunning).toBe(false);
  });

  it('runs the sensors only while the app is visible', async () => {
    const { compass } = await openQibla();
    await setAppState('background');
    expect(compass.isRunning).toBe(false);
    await setAppState('active');
    expect(compass.isRunning).toBe(true);
  });

  it('explains a phone with no compass', async () => {
    const device = createFakeDevice();
    device.compass.isAvailable = false;
    await openQibla(LONDON, device);
    expect(screen.getByText('No compass available')).toBeOnTheScreen();
  });

  it('gives no bearing at the Kaaba', async () => {
    await openQibla(MAKKAH);
    expect(screen.getByText('You are at the Kaaba')).toBeOnTheScreen();
  });
});

describe('sun mode', () => {
  it('acceptance check 9: low accuracy in daylight shows a banner, and sun mode shows the angle', async () => {
    await turnPhone(await openQibla(), 95, { accuracy: 'low' });
    expect(screen.getByText('Compass accuracy is low')).toBeOnTheScreen();

    await pressControl('Use the sun instead');

    expect(screen.getByLabelText('178° · Sun azimuth')).toBeOnTheScreen();
    expect(screen.getByLabelText('59° left · Sun to Qibla')).toBeOnTheScreen();
    expect(screen.getByText('121° right of your shadow')).toBeOnTheScreen();
  });

  it('is offered when the accuracy is unknown', async () => {
    await turnPhone(await openQibla(), 95, { accuracy: 'unknown' });
    expect(screen.getByLabelText('Use the sun instead')).toBeOnTheScreen();
  });

  it('is unavailable at night', async () => {
    const device = await openQibla();
    device.clock.setTime('2027-01-10T22:00:00Z');
    await pressControl('Sun');
    expect(screen.getByText('Sun mode unavailable')).toBeOnTheScreen();
  });
});
