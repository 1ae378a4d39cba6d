import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { expoCompass } from '@/src/core/infrastructure/qibla/expoCompass';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const waitForStart = () => new Promise(setImmediate);

function subscribeToCompass({ platform = 'ios', isGranted = true, hasMagnetometer = true } = {}) {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: platform });
  const subscription = { remove: jest.fn() };
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: isGranted } as never);
  jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(hasMagnetometer);
  jest.mocked(Magnetometer.addListener).mockReturnValue(subscription);
  jest.mocked(Accelerometer.addListener).mockReturnValue(subscription);
  const listener = { onHeading: jest.fn(), onTilt: jest.fn(), onUnavailable: jest.fn() };
  return { listener, subscription, unsubscribe: expoCompass.subscribe(listener) };
}

it.each([
  ['android', -1, null],
  ['android', -7.5, -7.5],
  ['ios', -1, null],
  ['ios', 58.5, 58.5],
])('on %s, reads a true heading of %d as %s', async (platform, trueHeading, expected) => {
  const { listener } = subscribeToCompass({ platform });
  await waitForStart();
  jest.mocked(watchHeadingAsync).mock.calls[0][0]({ trueHeading, magHeading: 5, accuracy: 3 });
  expect(listener.onHeading).toHaveBeenCalledWith({
    trueHeading: expected,
    magneticHeading: 5,
    accuracy: 'good',
  });
});

it('reports accuracy level 2, which allows 35 degrees, as low', async () => {
  const { listener } = subscribeToCompass();
  await waitForStart();
  jest.mocked(watchHeadingAsync).mock.calls[0][0]({ trueHeading: 5, magHeading: 5, accuracy: 2 });
  expect(listener.onHeading).toHaveBeenCalledWith(expect.objectContaining({ accuracy: 'low' }));
});

it.each([
  ['ios', -1],
  ['android', 1],
])('on %s, reads the magnetometer of a flat phone without the location permission', async (platform, z) => {
  const { listener } = subscribeToCompass({ platform, isGranted: false });
  await waitForStart();
  jest.mocked(Accelerometer.addListener).mock.calls[0][0]({ x: 0, y: 0, z, timestamp: 0 });
  // North lies to the phone's left, so its top edge points east.
  jest.mocked(Magnetometer.addListener).mock.calls[0][0]({ x: -20, y: 0, z: -45, timestamp: 0 });
  expect(listener.onHeading).toHaveBeenCalledWith({
    magneticHeading: 90,
    trueHeading: null,
    accuracy: 'unknown',
  });
});

it('continues on the magnetometer, with low accuracy, after interference ends the heading stream', async () => {
  const { listener } = subscribeToCompass();
  await waitForStart();
  jest.mocked(watchHeadingAsync).mock.calls[0][1]!('Heading updates not available');
  jest.mocked(Magnetometer.addListener).mock.calls[0][0]({ x: -20, y: 0, z: -45, timestamp: 0 });
  expect(listener.onHeading).toHaveBeenCalledWith({
    magneticHeading: 90,
    trueHeading: null,
    accuracy: 'low',
  });
  expect(listener.onUnavailable).not.toHaveBeenCalled();
});

it('reports a phone with no magnetometer', async () => {
  const { listener } = subscribeToCompass({ hasMagnetometer: false });
  await waitForStart();
  expect(listener.onUnavailable).toHaveBeenCalled();
});

it('stops both sensors when they start after the caller has left', async () => {
  const { subscription, unsubscribe } = subscribeToCompass();
  unsubscribe();
  await waitForStart();
  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
