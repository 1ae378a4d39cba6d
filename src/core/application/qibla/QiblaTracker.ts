import { getTurnAngle } from '../../domain/qibla/angles';
import type { HeadingAccuracy, HeadingReading } from '../../domain/qibla/heading';
import type { Compass } from '../ports/qibla';
import { Store } from '../Store';

export const HEADING_INTERVAL_MS = 50;
const SMOOTHING_TIME_CONSTANT_MS = 300;
const SMOOTHING_FACTOR = 1 - Math.exp(-HEADING_INTERVAL_MS / SMOOTHING_TIME_CONSTANT_MS);
const SETTLED_DEGREES = 0.05;

// In degrees. Leaving a state takes more than entering it, so a trembling hand does not toggle it.
const ALIGNED_TURN = { enter: 3, leave: 6 };
const TILTED_ANGLE = { enter: 40, leave: 30 };

export interface QiblaTrackerState {
  isAvailable: boolean;
  /** The smoothed true heading, or null before the first reading. It never wraps, so a dial turns the short way. */
  heading: number | null;
  accuracy: HeadingAccuracy | null;
  isTilted: boolean;
  isAligned: boolean;
}

const INITIAL_STATE: QiblaTrackerState = {
  isAvailable: true,
  heading: null,
  accuracy: null,
  isTilted: false,
  isAligned: false,
};

/** Turns raw compass readings into a smooth true heading and its alignment with the Qibla. */
export class QiblaTracker extends Store<QiblaTrackerState> {
  private measuredHeading = 0;

  constructor(
    private readonly compass: Compass,
    readonly bearing: number,
    private readonly declination: number,
  ) {
    super(INITIAL_STATE);
  }

  /** Returns the function that stops the sensors. */
  startTracking(): () => void {
    this.setState(INITIAL_STATE);
    const unsubscribe = this.compass.subscribe({
      onHeading: (reading) => this.handleReading(reading),
      onTilt: (tilt) => this.handleTilt(tilt),
      onUnavailable: () => this.applyChanges({ isAvailable: false }),
    });
    // The OS reports only changes, so a filter that ran per reading would stop short when the phone comes to rest.
    const timer = setInterval(() => this.smoothHeading(), HEADING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private handleReading({ magneticHeading, trueHeading, accuracy }: HeadingReading): void {
    this.measuredHeading = trueHeading ?? magneticHeading + this.declination;
    this.applyChanges({ accuracy, heading: this.getState().heading ?? this.measuredHeading });
  }

  private handleTilt(tilt: number): void {
    const wasTilted = this.getState().isTilted;
    const isTilted = tilt > (wasTilted ? TILTED_ANGLE.leave : TILTED_ANGLE.enter);
    if (isTilted !== wasTilted) this.applyChanges({ isTilted });
  }

  private smoothHeading(): void {
    const { heading } = this.getState();
    if (heading === null) return;
    const error = getTurnAngle(heading, this.measuredHeading);
    if (Math.abs(error) > SETTLED_DEGREES) this.applyChanges({ heading: heading + error * SMOOTHING_FACTOR });
  }

  private applyChanges(changes: Partial<QiblaTrackerState>): void {
    const state = { ...this.getState(), ...changes };
    const tolerance = state.isAligned ? ALIGNED_TURN.leave : ALIGNED_TURN.enter;
    const isAligned =
      state.heading !== null &&
      !state.isTilted &&
      Math.abs(getTurnAngle(state.heading, this.bearing)) <= tolerance;
    this.setState({ ...state, isAligned });
  }
}
