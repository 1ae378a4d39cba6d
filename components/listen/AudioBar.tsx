import type { ReactNode } from 'react';

export function AudioBar(): ReactNode {
  return null;
}
