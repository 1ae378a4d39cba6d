/** An observable value that React reads through `useStore`, and that works without React. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  setState(state: State): void {
    if (Object.is(state, this.state)) return;
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}

export type ReadonlyStore<State> = Pick<Store<State>, 'getState' | 'subscribe'>;
