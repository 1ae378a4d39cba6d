import type { ReactNode } from 'react';

export function AlertSetup(): ReactNode {
  return null;
}
