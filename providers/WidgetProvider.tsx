import type { PropsWithChildren, ReactNode } from 'react';

export function WidgetProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
