import type { PropsWithChildren, ReactNode } from 'react';

export function PlayerProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** Returns a stable function that pauses recitation playback. */
export function usePausePlayback(): () => void {
  return pauseNothing;
}

function pauseNothing(): void {}
