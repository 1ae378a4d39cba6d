import { Component, type PropsWithChildren, type ReactNode } from 'react';

/** Shows `fallback` when GL fails, so that the rest of the screen keeps working. */
export class SceneBoundary extends Component<
  PropsWithChildren<{ fallback: ReactNode }>,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
