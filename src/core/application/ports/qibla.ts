import type { HeadingReading } from '../../domain/qibla/heading';

export interface CompassListener {
  onHeading(reading: HeadingReading): void;
  /** Receives the angle between the screen and the horizontal, in degrees. */
  onTilt(tilt: number): void;
  /** The phone has no compass, or it failed. */
  onUnavailable(): void;
}

export interface Compass {
  /** Starts the sensors and returns the function that stops them. It never asks for a permission. */
  subscribe(listener: CompassListener): () => void;
}

export interface QiblaPorts {
  compass: Compass;
}
