import type { Compass, CompassListener } from '@/src/core/application/ports/qibla';
import type { HeadingReading } from '@/src/core/domain/qibla/heading';

export class FakeCompass implements Compass {
  isAvailable = true;
  private readonly listeners = new Set<CompassListener>();

  get isRunning() {
    return this.listeners.size > 0;
  }

  subscribe(listener: CompassListener) {
    this.listeners.add(listener);
    if (!this.isAvailable) listener.onUnavailable();
    return () => void this.listeners.delete(listener);
  }

  emitHeading(trueHeading: number | null, overrides: Partial<HeadingReading> = {}) {
    const reading: HeadingReading = { trueHeading, magneticHeading: 0, accuracy: 'good', ...overrides };
    this.listeners.forEach((listener) => listener.onHeading(reading));
  }

  emitTilt(tilt: number) {
    this.listeners.forEach((listener) => listener.onTilt(tilt));
  }
}

export function createFakeQiblaPorts() {
  return { compass: new FakeCompass() };
}
