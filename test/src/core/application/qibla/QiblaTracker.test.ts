import { QiblaTracker } from '@/src/core/application/qibla/QiblaTracker';
import { FakeCompass } from '@/test/fakes/qibla';

function startTracker({ bearing = 119, declination = 0 } = {}) {
  const compass = new FakeCompass();
  const tracker = new QiblaTracker(compass, bearing, declination);
  return { compass, tracker, stopTracking: tracker.startTracking() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('settles near 8 degrees, the short way, when readings alternate across north', () => {
  const { compass, tracker } = startTracker();
  const headings: number[] = [];
  tracker.subscribe(() => headings.push(tracker.getState().heading!));

  for (let index = 0; index < 40; index += 1) {
    compass.emitHeading(index % 2 === 0 ? 17.4 : 358.7);
    jest.advanceTimersByTime(100);
  }

  expect(Math.abs(headings.at(-1)! - 8)).toBeLessThan(2);
  expect(headings.filter((heading) => heading < -1.3 || heading > 17.4)).toEqual([]);
});

it('reaches the last reading after the OS stops reporting', () => {
  const { compass, tracker } = startTracker();
  compass.emitHeading(10);
  compass.emitHeading(100);
  jest.advanceTimersByTime(3000);
  expect(tracker.getState().heading).toBeCloseTo(100, 0);
});

it('adds the declination to a magnetic heading', () => {
  const { compass, tracker } = startTracker({ declination: -12.5 });
  compass.emitHeading(null, { magneticHeading: 71 });
  expect(tracker.getState().heading).toBe(58.5);
});

it('leaves a true heading from the OS uncorrected', () => {
  const { compass, tracker } = startTracker({ declination: -12.5 });
  compass.emitHeading(58.5, { magneticHeading: 71 });
  expect(tracker.getState().heading).toBe(58.5);
});

it('is not aligned while the phone is upright', () => {
  const { compass, tracker } = startTracker();
  compass.emitHeading(119);
  compass.emitTilt(85);
  expect(tracker.getState()).toMatchObject({ isTilted: true, isAligned: false });
});

it('leaves no sensor or timer running when stopped', () => {
  const { compass, stopTracking } = startTracker();
  stopTracking();
  expect(compass.isRunning).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});
