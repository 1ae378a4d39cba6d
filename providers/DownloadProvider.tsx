import type { PropsWithChildren, ReactNode } from 'react';

export function DownloadProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
