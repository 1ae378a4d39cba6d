import type { ReactNode } from 'react';

export function LocationSetup(): ReactNode {
  return null;
}
