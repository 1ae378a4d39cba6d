import type { StrandPose } from '../../domain/misbaha/layoutStrand';
import { Store } from '../Store';

/** In gap lengths per second squared. A tapped bead crosses in about 0.1 s and arrives at full speed. */
const BASE_ACCELERATION = 90;
const ACCELERATION_PER_BEAD = 160;
const SCROLL_TIME_CONSTANT_S = 0.07;
const SCROLL_TOLERANCE = 0.003;
/** A larger change of the count is a reset, an undo or a restore, and is not animated. */
const MAX_ANIMATED_BEAD_COUNT = 4;

interface MotionInput {
  count: number;
  /** The part of the gap that the held bead has crossed, or null when no bead is held. */
  dragProgress: number | null;
}

/** Moves the strand toward the count, outside React. The scene draws a frame whenever `input` changes. */
export class StrandMotion {
  readonly input: Store<MotionInput>;
  readonly pose: StrandPose;
  private velocity = 0;

  constructor(
    count: number,
    private readonly isMotionReduced: boolean,
  ) {
    this.input = new Store<MotionInput>({ count, dragProgress: null });
    this.pose = { position: count, scroll: count };
  }

  /** Also releases the held bead. */
  setCount(count: number): void {
    if (count !== this.input.getState().count) this.input.setState({ count, dragProgress: null });
  }

  setDragProgress(dragProgress: number | null): void {
    this.input.setState({ ...this.input.getState(), dragProgress });
  }

  /** Advances `pose`, and returns whether it needs another frame. */
  advanceTime(elapsedS: number): boolean {
    const { count, dragProgress } = this.input.getState();
    const { pose } = this;
    const destination = count + (dragProgress ?? 0);
    const isInstant = this.isMotionReduced || Math.abs(count - pose.position) > MAX_ANIMATED_BEAD_COUNT;

    if (isInstant || dragProgress !== null) this.stopAt(destination);
    else this.accelerateTo(destination, elapsedS);

    // The strand moves on only once the bead has struck the counted ones, as if pushed by it.
    const scrollDestination = Math.floor(pose.position);
    const lag = (scrollDestination - pose.scroll) * Math.exp(-elapsedS / SCROLL_TIME_CONSTANT_S);
    pose.scroll = isInstant || Math.abs(lag) < SCROLL_TOLERANCE ? scrollDestination : scrollDestination - lag;

    return pose.position !== destination || pose.scroll !== scrollDestination;
  }

  private accelerateTo(destination: number, elapsedS: number): void {
    const distance = destination - this.pose.position;
    this.velocity += (Math.sign(distance) * BASE_ACCELERATION + distance * ACCELERATION_PER_BEAD) * elapsedS;
    const step = this.velocity * elapsedS;
    if (Math.abs(step) >= Math.abs(distance)) this.stopAt(destination);
    else this.pose.position += step;
  }

  private stopAt(position: number): void {
    this.pose.position = position;
    this.velocity = 0;
  }
}
