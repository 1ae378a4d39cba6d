import type { ReactNode } from 'react';

export function RibbonTiles(): ReactNode {
  return null;
}
