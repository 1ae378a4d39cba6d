import type { PropsWithChildren, ReactNode } from 'react';

export function AdhanProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function useIsAdhanPlaying(): boolean {
  return false;
}
